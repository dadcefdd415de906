import { LETTER_PAGE } from "../../exports/html";
import { buildReportHtml } from "../../exports/report/buildReportHtml";
import {
  extractPdfText,
  getPdfPageSizes,
  openPage,
  printHtmlToPdf,
  saveTestOutput,
} from "../support/browser";
import {
  buildAsbestosRecord,
  buildIndoorAirRecord,
  buildLeadRecord,
  buildMoldRecord,
  buildPcmRecord,
  buildRecordPhotos,
} from "../support/inspectionRecords";

const REPORT_TIME = Date.parse("2027-01-14T15:00:00.000Z");

let jpegImages;

async function renderJpeg(viewport) {
  const page = await openPage({ viewport });
  await page.setContent(
    `<body style="height: 100vh; background: linear-gradient(#D8D2C4, #6B705C)">`,
  );
  const jpeg = await page.screenshot({ type: "jpeg" });
  await page.close();
  return jpeg.toString("base64");
}

beforeAll(async () => {
  jpegImages = [
    await renderJpeg({ width: 600, height: 800 }),
    await renderJpeg({ width: 800, height: 600 }),
  ];
});

/** Prints `record` with its last photo missing. */
async function printReport(name, record) {
  const imagesByPhotoId = new Map(
    record.photos.slice(0, -1).map((photo, index) => [photo.id, jpegImages[index % 2]]),
  );
  const html = buildReportHtml({ record, imagesByPhotoId, now: REPORT_TIME });
  const pdf = await printHtmlToPdf({ html, ...LETTER_PAGE });
  saveTestOutput(`report-${name}.pdf`, pdf);
  return pdf;
}

test.each([
  ["asbestos", "2 of 9 samples contain more than 1% asbestos.", buildAsbestosRecord],
  ["pcm", "No sample exceeds its limit.", buildPcmRecord],
  ["lead", "2 of 4 samples are at or above their action level.", buildLeadRecord],
  ["mold", "There is no federal limit for mold.", buildMoldRecord],
  ["indoor-air", "This is a draft.", buildIndoorAirRecord],
])("the first page of the %s report reads: %s", async (name, expectedText, buildRecord) => {
  const pdf = await printReport(name, buildRecord());

  expect(extractPdfText(pdf, { pageNumber: 1 })).toContain(expectedText);
});

test("prints a caption for each of 100 photos, six to a page", async () => {
  const pdf = await printReport("100-photos", buildMoldRecord({ photos: buildRecordPhotos(100) }));

  const pageCount = (await getPdfPageSizes(pdf)).length;
  expect(extractPdfText(pdf).match(/Photo \d+\./g)).toHaveLength(100);
  expect(extractPdfText(pdf, { pageNumber: pageCount - 1 }).match(/Photo \d+\./g)).toHaveLength(6);
});
