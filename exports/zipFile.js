import { Zip, ZipPassThrough } from "fflate";

import { AppError } from "../domain/errors";

// Offsets in a ZIP file are 32 bits wide.
const MAX_ZIP_BYTES = 2 ** 32 - 1;

function assertZipSize(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new AppError(`ZIP byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`, {
      code: "resource-exhausted",
      userMessage:
        "This inspection is larger than 4 GB, the most that a ZIP file can hold. Share the report and the CSV separately.",
    });
  }
}

/**
 * Streams a ZIP into a temporary file and resolves to its URI. `addEntries(addEntry)` calls
 * `addEntry(path, bytes)` for each entry. Entries are stored, since JPEG and PDF do not compress.
 */
export async function writeZipFile({ files, fileName, addEntries, maxByteCount = MAX_ZIP_BYTES }) {
  const file = await files.openTemporaryFile(fileName);
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertZipSize(byteCount, maxByteCount);
      file.appendBytes(chunk);
    }
  }

  function addEntry(path, bytes) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    flushChunks();
  }

  try {
    await addEntries(addEntry);
    zip.end();
    flushChunks();
  } catch (error) {
    await file.close();
    await files.removeTemporaryFile(file.uri);
    throw error;
  }
  await file.close();
  return file.uri;
}
