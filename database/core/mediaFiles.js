import sumBy from "lodash/sumBy";

import { getMediaFileKey, parseMediaKey } from "../../domain/media";

const TABLES_WITH_MEDIA = ["photos", "orders"];

function getReferencedMediaKeys(row) {
  const reportKeys = (row.reports ?? []).map((report) => report.resultFileKey);
  return [row.remoteKey, row.signatureImageKey, ...reportKeys];
}

/** Manages the local copies of photos, signatures and reports of account `uid`. */
export function createMediaFiles({ uid, files, rowStore, uploads }) {
  const listFiles = () => files.listFiles(`${uid}/media`);

  function getFileKeys(mediaKeys) {
    return mediaKeys.filter(parseMediaKey).map((mediaKey) => getMediaFileKey(uid, mediaKey));
  }

  async function removeFilesByKey(fileKeys) {
    for (const fileKey of fileKeys) {
      await files.removeFile(fileKey);
    }
  }

  async function copyFile(sourceMediaKey, targetMediaKey) {
    const [sourceFileKey, targetFileKey] = getFileKeys([sourceMediaKey, targetMediaKey]);
    if (await files.hasFile(sourceFileKey)) {
      await files.importFile(files.getUri(sourceFileKey), targetFileKey);
    }
  }

  // A file counts as uploaded only when a server row references it and no upload of it is queued.
  // The signature or report of an unsent draft or command is therefore never removed.
  async function scanFiles() {
    const uploadedFileKeys = new Set();
    for (const table of TABLES_WITH_MEDIA) {
      await rowStore.scanTable(table, (rows) => {
        const fileKeys = getFileKeys(rows.flatMap(getReferencedMediaKeys));
        fileKeys.forEach((fileKey) => uploadedFileKeys.add(fileKey));
      });
    }
    const storedFiles = await listFiles();
    const queuedKeys = [...uploads.getRecords().map(({ id }) => id), ...uploads.getUnreadableIds()];
    getFileKeys(queuedKeys).forEach((fileKey) => uploadedFileKeys.delete(fileKey));
    const uploadedFiles = storedFiles.filter((file) => uploadedFileKeys.has(file.key));
    return { storedFiles, uploadedFiles };
  }

  async function getStorageSummary() {
    const { storedFiles, uploadedFiles } = await scanFiles();
    const inspections = await rowStore.readTable("inspections");
    return {
      inspectionCount: inspections.filter((inspection) => !inspection.deleted).length,
      fileCount: storedFiles.length,
      fileByteCount: sumBy(storedFiles, "byteCount"),
      removableFileCount: uploadedFiles.length,
      removableByteCount: sumBy(uploadedFiles, "byteCount"),
    };
  }

  async function removeUploadedFiles() {
    const { uploadedFiles } = await scanFiles();
    await removeFilesByKey(uploadedFiles.map((file) => file.key));
    return { fileCount: uploadedFiles.length, byteCount: sumBy(uploadedFiles, "byteCount") };
  }

  async function removeAllFiles() {
    const storedFiles = await listFiles();
    await removeFilesByKey(storedFiles.map((file) => file.key));
  }

  return {
    /** Null entries of `mediaKeys` are ignored. */
    removeFiles: (mediaKeys) => removeFilesByKey(getFileKeys(mediaKeys)),
    copyFile,
    getStorageSummary,
    removeUploadedFiles,
    removeAllFiles,
  };
}
