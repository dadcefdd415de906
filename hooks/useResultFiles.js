import truncate from "lodash/truncate";

import { useServices } from "../context/ServicesContext";
import { MAX_SHORT_TEXT_LENGTH } from "../domain/limits";
import {
  buildMediaKey,
  getMediaFileKey,
  MEDIA_HEADER_BYTE_COUNT,
  validateMediaFile,
} from "../domain/media";
import { buildStarterRows, matchCsvRows } from "../domain/results/csvImport";
import { getCsvSizeError, parseResultsCsv } from "../domain/results/parseResultsCsv";
import { buildCsv } from "../exports/csv";
import { buildSafeName } from "../utils/fileNames";
import { useDatabase } from "./useDatabase";

// Android file providers report several types for a .csv file.
const CSV_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

export function useReportFile() {
  const { uid, orgId } = useDatabase();
  const { documentPicker, files, createId } = useServices();

  /** Copies a picked PDF into the app. Resolves to `{ reportFile }`, `{ error }`, or null if cancelled. */
  async function pickReportFile() {
    const file = await documentPicker.pickFile({ mimeTypes: ["application/pdf"] });
    if (file === null) {
      return null;
    }
    const { uri, name, byteCount } = file;
    const headerBytes = await files.readBytes(uri, MEDIA_HEADER_BYTE_COUNT);
    const error = validateMediaFile({ kind: "report", byteCount, headerBytes });
    if (error) {
      return { error };
    }
    const resultFileKey = buildMediaKey({ orgId, kind: "report", uid, id: createId() });
    await files.importFile(uri, getMediaFileKey(uid, resultFileKey));
    const fileName = truncate(name, { length: MAX_SHORT_TEXT_LENGTH });
    return { reportFile: { resultFileKey, fileName, byteCount } };
  }

  async function removeReportFile(reportFile) {
    if (reportFile !== null) {
      await files.removeFile(getMediaFileKey(uid, reportFile.resultFileKey));
    }
  }

  return { pickReportFile, removeReportFile };
}

export function useResultsCsv(order) {
  const { documentPicker, files, sharing } = useServices();

  async function shareStarterFile() {
    const fileName = `${buildSafeName(["Results", order.number])}.csv`;
    const uri = await files.writeTemporaryText(fileName, buildCsv(buildStarterRows(order)));
    await sharing.shareFile(uri, { mimeType: "text/csv", fileName });
  }

  /**
   * Resolves to `{ fileName, preview }` with the output of `matchCsvRows`, to `{ fileName, error }`
   * when the whole file is unusable, or to null if cancelled.
   */
  async function pickCsvFile() {
    const file = await documentPicker.pickFile({ mimeTypes: CSV_MIME_TYPES });
    if (file === null) {
      return null;
    }
    const sizeError = getCsvSizeError(file.byteCount);
    if (sizeError) {
      return { fileName: file.name, error: sizeError };
    }
    const preview = matchCsvRows(parseResultsCsv(await files.readText(file.uri)), order);
    const fileError = preview.errors.find((error) => error.sampleCode === null);
    if (fileError) {
      const { rowNumber, message } = fileError;
      return { fileName: file.name, error: rowNumber ? `Row ${rowNumber}: ${message}` : message };
    }
    return { fileName: file.name, preview };
  }

  return { shareStarterFile, pickCsvFile };
}
