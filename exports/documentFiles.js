import { buildSafeName } from "../utils/fileNames";
import { buildCustodyHtml } from "./custody/buildCustodyHtml";
import { LABEL_PAGE, LETTER_PAGE } from "./html";
import { buildLabelHtml } from "./label";
import { buildReportHtml } from "./report/buildReportHtml";
import { buildSampleEntries } from "./sampleEntries";
import { buildSamplesCsv } from "./samplesCsv";

/**
 * @typedef {object} ExportContext The app's services, and:
 * @property {(mediaKey: string) => Promise<string|null>} findMediaUri From `createMediaLocator`.
 * @property {(label: string, fraction: number) => void} reportProgress Throws to cancel the export.
 *
 * @typedef {object} ExportedFile What each `create…` function resolves to.
 * @property {string} uri
 * @property {string} mimeType
 * @property {string} fileName
 * @property {number} missingFileCount Media files that belong in it and were not available.
 */

const PHOTO_MAX_EDGE_PIXELS = 800;
const PHOTO_QUALITY = 0.6;
const FULL_SIZE_PHOTO_COUNT = 100;

async function createPdf({ printer }, { html, page, nameParts, missingFileCount = 0 }) {
  const uri = await printer.createPdf({ html, ...page });
  const fileName = `${buildSafeName(nameParts)}.pdf`;
  return { uri, mimeType: "application/pdf", fileName, missingFileCount };
}

export async function createLabelPdf(context, order) {
  const html = await buildLabelHtml(order);
  return createPdf(context, { html, page: LABEL_PAGE, nameParts: ["Label", order.number] });
}

/** `labelRef` is the view that shows the label on screen. */
export async function createLabelImage({ images }, order, labelRef) {
  const uri = await images.captureView(labelRef, { format: "png" });
  const fileName = `${buildSafeName(["Label", order.number])}.png`;
  return { uri, mimeType: "image/png", fileName, missingFileCount: 0 };
}

export async function createCustodyPdf(context, order) {
  const signatureUri = await context.findMediaUri(order.signatureImageKey);
  const signatureBase64 = signatureUri && (await context.files.readBase64(signatureUri));
  return createPdf(context, {
    html: await buildCustodyHtml({ order, signatureBase64 }),
    page: LETTER_PAGE,
    nameParts: ["Chain of custody", order.number],
    missingFileCount: signatureUri ? 0 : 1,
  });
}

/** Past 100 photos each one shrinks, so that the total pixel count, and the memory, stay fixed. */
function getPhotoMaxEdge(photoCount) {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  return Math.round(PHOTO_MAX_EDGE_PIXELS * scale);
}

/** Resolves to null for a file that cannot be decoded, so that one photo cannot block a report. */
async function readReducedPhoto({ images, files, reportError }, uri, maxEdge) {
  try {
    const image = await images.resizeImage(uri, { maxEdge, quality: PHOTO_QUALITY });
    const imageBase64 = await files.readBase64(image.uri);
    await files.removeTemporaryFile(image.uri);
    return imageBase64;
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** Reads one photo at a time, so that only one full-size bitmap is ever in memory. */
async function readReportImages(context, photos) {
  const maxEdge = getPhotoMaxEdge(photos.length);
  const imagesByPhotoId = new Map();
  for (const [index, photo] of photos.entries()) {
    context.reportProgress(
      `Preparing photo ${index + 1} of ${photos.length}`,
      index / photos.length,
    );
    const uri = await context.findMediaUri(photo.remoteKey);
    const imageBase64 = uri && (await readReducedPhoto(context, uri, maxEdge));
    if (imageBase64) {
      imagesByPhotoId.set(photo.id, imageBase64);
    }
  }
  return imagesByPhotoId;
}

export async function createReportPdf(context, record) {
  const imagesByPhotoId = await readReportImages(context, record.photos);
  context.reportProgress("Laying out the pages", 1);
  return createPdf(context, {
    html: buildReportHtml({ record, imagesByPhotoId, now: context.getTime() }),
    page: LETTER_PAGE,
    nameParts: ["Report", record.inspection.number, record.siteName],
    missingFileCount: record.photos.length - imagesByPhotoId.size,
  });
}

/** Exports the samples of `order`, or of the whole inspection without one. */
export async function createSamplesCsv({ files }, record, order = null) {
  const entries = buildSampleEntries(record).filter(
    (entry) => order === null || entry.order?.id === order.id,
  );
  const { number } = order ?? record.inspection;
  const fileName = `${buildSafeName(["Samples", number, record.siteName])}.csv`;
  const uri = await files.writeTemporaryText(fileName, buildSamplesCsv(entries));
  return { uri, mimeType: "text/csv", fileName, missingFileCount: 0 };
}
