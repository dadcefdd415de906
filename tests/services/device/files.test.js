import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { documentPicker } from "../../../services/device/documentPicker";
import { files } from "../../../services/device/files";
import { sharing } from "../../../services/device/sharing";
import { clearTemporaryFiles } from "../../../services/device/temporaryFiles";

// expo-file-system runs over the in-memory native module that it ships for tests.
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const REQUEST = { url: "https://media.test/file", headers: { Authorization: "Bearer token" } };

async function readByteList(uri, maxByteCount) {
  return [...(await files.readBytes(uri, maxByteCount))];
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe("documents", () => {
  test("creates the directories of a key and replaces an existing file", async () => {
    await files.writeBytes("a/media/photo.jpg", new Uint8Array([1]));

    await files.writeBytes("a/media/photo.jpg", new Uint8Array([2, 3]));

    expect(await readByteList(files.getUri("a/media/photo.jpg"))).toEqual([2, 3]);
  });

  test("decodes base64", async () => {
    await files.writeBase64("b/signature.png", "AQID");

    expect(await readByteList(files.getUri("b/signature.png"))).toEqual([1, 2, 3]);
  });

  test("imports a copy and leaves the source", async () => {
    const sourceUri = await files.writeTemporaryText("report.pdf", "report");

    await files.importFile(sourceUri, "c/report.pdf");

    expect(await files.readText(files.getUri("c/report.pdf"))).toBe("report");
    expect(await files.readText(sourceUri)).toBe("report");
  });

  test("leaves no file at the key when a write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("No space left on device");
    });

    const write = files.writeBytes("d/photo.jpg", new Uint8Array([1]));

    await expect(write).rejects.toMatchObject({
      userMessage: expect.stringContaining("Free some space"),
    });
    expect(await files.hasFile("d/photo.jpg")).toBe(false);
  });

  test("lists nested files by key with their sizes", async () => {
    await files.writeBytes("e/one.jpg", new Uint8Array(1));
    await files.writeBytes("e/captures/two.jpg", new Uint8Array(2));

    expect(new Set(await files.listFiles("e"))).toEqual(
      new Set([
        { key: "e/one.jpg", byteCount: 1 },
        { key: "e/captures/two.jpg", byteCount: 2 },
      ]),
    );
  });

  test("lists no files in a missing directory", async () => {
    expect(await files.listFiles("missing")).toEqual([]);
  });

  test("accepts the removal of a missing file", async () => {
    await expect(files.removeFile("missing/photo.jpg")).resolves.toBeUndefined();
  });

  test("reads text that is not valid UTF-8 with a replacement character", async () => {
    await files.writeBytes("k/results.csv", new Uint8Array([0xb5, 0x67]));

    expect(await files.readText(files.getUri("k/results.csv"))).toBe("\uFFFDg");
  });

  test("reads only the first maxByteCount bytes", async () => {
    await files.writeBytes("f/report.pdf", new Uint8Array([1, 2, 3]));

    expect(await readByteList(files.getUri("f/report.pdf"), 2)).toEqual([1, 2]);
  });
});

describe("temporary files", () => {
  test("keeps a byte order mark", async () => {
    const uri = await files.writeTemporaryText("samples.csv", "\uFEFFa");

    expect(await readByteList(uri)).toEqual([0xef, 0xbb, 0xbf, 0x61]);
  });

  test("appends chunks in order", async () => {
    const file = await files.openTemporaryFile("export.zip");

    file.appendBytes(new Uint8Array([1, 2]));
    file.appendBytes(new Uint8Array([3]));
    await file.close();

    expect(await readByteList(file.uri)).toEqual([1, 2, 3]);
  });

  test("clears temporary files but no document", async () => {
    const temporaryUri = await files.writeTemporaryText("old.csv", "old");
    await files.importFile(temporaryUri, "g/document.csv");

    await clearTemporaryFiles();

    expect(new File(temporaryUri).exists).toBe(false);
    expect(await files.hasFile("g/document.csv")).toBe(true);
  });
});

describe("transfers", () => {
  test("uploads with PUT in a foreground session and returns any status", async () => {
    const upload = jest
      .spyOn(File.prototype, "upload")
      .mockResolvedValue({ status: 403, body: "denied" });

    const response = await files.uploadFile(files.getUri("photo.jpg"), REQUEST);

    expect(response).toEqual({ status: 403, body: "denied" });
    expect(upload).toHaveBeenCalledWith(
      REQUEST.url,
      expect.objectContaining({
        httpMethod: "PUT",
        sessionType: "foreground",
        headers: REQUEST.headers,
      }),
    );
  });

  test("aborts an upload 60 s after its last progress", () => {
    jest.useFakeTimers();
    const upload = jest.spyOn(File.prototype, "upload").mockReturnValue(new Promise(() => {}));
    files.uploadFile(files.getUri("photo.jpg"), REQUEST);
    const { signal, onProgress } = upload.mock.calls[0][1];

    jest.advanceTimersByTime(50_000);
    onProgress();
    jest.advanceTimersByTime(59_999);
    expect(signal.aborted).toBe(false);

    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
  });

  test("stores a finished download at its key", async () => {
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (url, file) => file.write("pdf"));

    expect(await files.downloadFile(REQUEST, "h/report.pdf")).toEqual({ status: 200 });
    expect(await files.readText(files.getUri("h/report.pdf"))).toBe("pdf");
  });

  test("leaves no partial file when a download is interrupted", async () => {
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => {
      file.write("pd");
      throw new Error("Connection reset");
    });

    await expect(files.downloadFile(REQUEST, "i/report.pdf")).rejects.toThrow("Connection reset");
    expect(await files.hasFile("i/report.pdf")).toBe(false);
  });

  test.each([
    ["iOS", "Unable to download a file: response has status 404"],
    ["Android", "Unable to download a file: response has status: 404"],
  ])("reads the status of a rejected download on %s", async (platform, message) => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(message));

    expect(await files.downloadFile(REQUEST, "j/report.pdf")).toEqual({ status: 404 });
  });
});

describe("sharing", () => {
  test.each([
    ["Report 270108-A301.pdf", "Report 270108-A301.pdf"],
    ["../../Unit 4/5: #2?.pdf", "Unit 4 5 2.pdf"],
    ["???.pdf", "Labbound.pdf"],
    [`${"é".repeat(81)}.pdf`, `${"e".repeat(80)}.pdf`],
  ])("shares %s as %s", async (fileName, expectedName) => {
    const uri = await files.writeTemporaryText("source.pdf", "content");

    await sharing.shareFile(uri, { mimeType: "application/pdf", fileName });

    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(sharedFile.name).toBe(expectedName);
    expect(await sharedFile.text()).toBe("content");
  });
});

describe("documentPicker", () => {
  test("measures a picked file whose size is not reported", async () => {
    const uri = await files.writeTemporaryText("copy.pdf", "12345");
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "Report.pdf" }] });

    const file = await documentPicker.pickFile({ mimeTypes: ["application/pdf"] });

    expect(file).toEqual({ uri, name: "Report.pdf", byteCount: 5 });
  });

  test("resolves to null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile({ mimeTypes: ["application/pdf"] })).toBeNull();
  });
});
