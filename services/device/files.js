import { Directory, File, FileMode, Paths } from "expo-file-system";

import { AppError } from "../../domain/errors";
import { downloadToFile, uploadFile } from "./fileTransfers";
import { reserveTemporaryFile } from "./temporaryFiles";

// The directory is looked up on each call because its path changes when iOS updates the app.
function getDocumentFile(key) {
  return new File(Paths.document, key);
}

async function moveToDocuments(file, key) {
  const destination = getDocumentFile(key);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(destination, { overwrite: true });
}

/** Writes to the cache and then renames, so that termination never leaves a partial file at `key`. */
async function writeDocument(key, writeContent) {
  try {
    const file = reserveTemporaryFile("partial");
    await writeContent(file);
    await moveToDocuments(file, key);
  } catch (cause) {
    throw new AppError(`Writing the file with key ${key} failed: ${cause.message}`, {
      code: "resource-exhausted",
      userMessage: "This phone couldn't save the file. Free some space and try again.",
      cause,
      isUnexpected: true,
    });
  }
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

function listDirectory(directoryKey) {
  const directory = new Directory(Paths.document, directoryKey);
  const entries = directory.exists ? directory.list() : [];
  return entries.flatMap((entry) => {
    const key = Paths.join(directoryKey, entry.name);
    return entry instanceof Directory ? listDirectory(key) : { key, byteCount: entry.size };
  });
}

async function readBytes(uri, maxByteCount) {
  if (maxByteCount === undefined) {
    return new File(uri).bytes();
  }
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

// On iOS, `File.text` throws on invalid UTF-8, such as a CSV that Excel saved in Windows-1252.
async function readText(uri) {
  return new TextDecoder().decode(await readBytes(uri));
}

async function writeTemporaryText(fileName, text) {
  const file = reserveTemporaryFile(fileName);
  // Written as bytes, so that no native string conversion can drop a byte order mark.
  file.write(new TextEncoder().encode(text));
  return file.uri;
}

async function openTemporaryFile(fileName) {
  const file = reserveTemporaryFile(fileName);
  file.create();
  const handle = file.open(FileMode.Append);
  return {
    uri: file.uri,
    appendBytes: (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

async function downloadFile(request, key) {
  const file = reserveTemporaryFile("partial");
  const status = await downloadToFile(request, file);
  if (status === 200) {
    await moveToDocuments(file, key);
  }
  return { status };
}

/** A `key` is a path relative to the document directory. Store keys, never URIs. */
export const files = {
  getUri: (key) => getDocumentFile(key).uri,
  hasFile: async (key) => getDocumentFile(key).exists,
  importFile: (sourceUri, key) => writeDocument(key, (file) => new File(sourceUri).copy(file)),
  writeBytes: (key, bytes) => writeDocument(key, (file) => file.write(bytes)),
  writeBase64: (key, base64) =>
    writeDocument(key, (file) => file.write(base64, { encoding: "base64" })),
  removeFile: async (key) => deleteIfExists(getDocumentFile(key)),
  listFiles: async (directoryKey) => listDirectory(directoryKey),
  readBytes,
  readBase64: (uri) => new File(uri).base64(),
  readText,
  getByteCount: async (uri) => new File(uri).size,
  writeTemporaryText,
  openTemporaryFile,
  removeTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  uploadFile,
  downloadFile,
};
