import { strToU8 } from "fflate";

import { isOrderActive } from "../domain/orders/status";
import { buildSafeName } from "../utils/fileNames";
import { createCustodyPdf, createReportPdf, createSamplesCsv } from "./documentFiles";
import { writeZipFile } from "./zipFile";

const MISSING_FILES_PATH = "Missing files.txt";
const MISSING_FILES_HEADING = "These files were not available when this ZIP was made:";
const REPORT_PROGRESS_SHARE = 0.5;

/** Photos are numbered as in the report. */
function listPhotoEntries({ photos, samples }) {
  const codesBySampleId = new Map(samples.map((sample) => [sample.id, sample.sampleCode]));
  return photos.map((photo, index) => {
    const photoNumber = String(index + 1).padStart(3, "0");
    const name = buildSafeName([photoNumber, codesBySampleId.get(photo.sampleId), photo.caption]);
    return { path: `Photos/${name}.jpg`, mediaKey: photo.remoteKey };
  });
}

function listLabReportEntries(orders) {
  return orders.flatMap((order) =>
    order.reports
      .filter((report) => report.resultFileKey)
      .map(({ revision, resultFileKey }) => {
        const isSuperseded = revision < order.revision;
        const name = buildSafeName([
          order.number,
          `revision ${revision}`,
          isSuperseded && "superseded",
        ]);
        return { path: `Lab reports/${name}.pdf`, mediaKey: resultFileKey };
      }),
  );
}

/** Adds the documents that the app generates, and returns the signatures that they lack. */
async function addDocuments(context, record, addEntry) {
  async function addDocument({ uri, fileName }) {
    addEntry(fileName, await context.files.readBytes(uri));
    await context.files.removeTemporaryFile(uri);
  }

  function reportProgress(label, fraction) {
    context.reportProgress(label, fraction * REPORT_PROGRESS_SHARE);
  }

  await addDocument(await createReportPdf({ ...context, reportProgress }, record));
  await addDocument(await createSamplesCsv(context, record));
  const missingNames = [];
  for (const order of record.orders.filter(isOrderActive)) {
    const custodyFile = await createCustodyPdf(context, order);
    await addDocument(custodyFile);
    if (custodyFile.missingFileCount > 0) {
      missingNames.push(`The signature in ${custodyFile.fileName}`);
    }
  }
  return missingNames;
}

/** Adds the lab reports and the original photos, and returns the paths of the missing ones. */
async function addMediaFiles(context, record, addEntry) {
  const entries = [...listLabReportEntries(record.orders), ...listPhotoEntries(record)];
  const missingPaths = [];
  for (const [index, { path, mediaKey }] of entries.entries()) {
    const fraction = REPORT_PROGRESS_SHARE + (1 - REPORT_PROGRESS_SHARE) * (index / entries.length);
    context.reportProgress(`Adding file ${index + 1} of ${entries.length}`, fraction);
    const uri = await context.findMediaUri(mediaKey);
    if (uri) {
      addEntry(path, await context.files.readBytes(uri));
    } else {
      missingPaths.push(path);
    }
  }
  return missingPaths;
}

/** Resolves to an ExportedFile with the report, CSV, chains of custody, lab PDFs and photos. */
export async function createInspectionZip(context, record) {
  const fileName = `${buildSafeName(["Inspection", record.inspection.number, record.siteName])}.zip`;
  const missingNames = [];

  async function addEntries(addEntry) {
    missingNames.push(...(await addDocuments(context, record, addEntry)));
    missingNames.push(...(await addMediaFiles(context, record, addEntry)));
    if (missingNames.length > 0) {
      addEntry(MISSING_FILES_PATH, strToU8([MISSING_FILES_HEADING, ...missingNames].join("\r\n")));
    }
  }

  const uri = await writeZipFile({ files: context.files, fileName, addEntries });
  return { uri, mimeType: "application/zip", fileName, missingFileCount: missingNames.length };
}
