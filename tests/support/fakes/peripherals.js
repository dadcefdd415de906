import { buildJpegBytes, buildPdfBytes } from "../fileContents";

function createAsyncMock() {
  return jest.fn(async () => {});
}

function createFakeDocumentPicker(files) {
  const pickFile = jest.fn(async () => null);

  /** Sets the file that the user chooses next. `content` is bytes or text. */
  function setNextFile({ name, content }) {
    const bytes = new Uint8Array(Buffer.from(content));
    pickFile.mockImplementationOnce(async () => ({
      uri: await files.writeTemporaryBytes(name, bytes),
      name,
      byteCount: bytes.length,
    }));
  }

  return { pickFile, setNextFile };
}

function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    shareFile: jest.fn(async (uri, options) => {
      sharedFiles.push({ ...options, bytes: await files.readBytes(uri) });
    }),
    shareText: createAsyncMock(),
    sharedFiles,
  };
}

function createFakeImages(files) {
  return {
    resizeImage: jest.fn(async (uri, { maxEdge }) => ({
      uri: await files.writeTemporaryBytes("resized.jpg", await files.readBytes(uri)),
      width: (maxEdge * 3) / 4,
      height: maxEdge,
    })),
    captureView: jest.fn(() =>
      files.writeTemporaryBytes("view.jpg", buildJpegBytes("captured view")),
    ),
  };
}

/** Device services whose functions are Jest mocks, so that a test can inspect or fail a call. */
export function createFakePeripherals(files) {
  return {
    documentPicker: createFakeDocumentPicker(files),
    sharing: createFakeSharing(files),
    images: createFakeImages(files),
    printer: {
      createPdf: jest.fn(({ html }) =>
        files.writeTemporaryBytes("printed.pdf", buildPdfBytes({ content: html })),
      ),
      printPdf: createAsyncMock(),
    },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    system: {
      openSettings: createAsyncMock(),
      openDirections: createAsyncMock(),
      hideSplashScreen: jest.fn(),
    },
  };
}
