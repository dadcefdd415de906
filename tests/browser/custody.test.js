import { buildCustodyHtml } from "../../exports/custody/buildCustodyHtml";
import { LETTER_PAGE } from "../../exports/html";
import {
  decodeQrCode,
  extractPdfText,
  openPage,
  printHtmlToPdf,
  renderPdfPage,
  saveTestOutput,
} from "../support/browser";
import { buildLicense } from "../support/factories/licenses";
import { buildLongText, buildTestOrder, buildTestSampleLines } from "../support/factories/orders";

const ORDER_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const PAGE_SEPARATOR = "\f";
const LOCATIONS = ["Room 104", "Café <b>east</b> & pantry", "Boiler room, behind the return pump"];

let signatureBase64;

beforeAll(async () => {
  const page = await openPage({ viewport: { width: 360, height: 110 } });
  await page.setContent(`<svg width="340" height="90" fill="none" stroke="#111" stroke-width="3">
    <path d="M10 70C40 0 80 10 50 70S110 20 120 55s30-30 45 0 50-60 55-5 50-10 110-8"/></svg>`);
  signatureBase64 = (await page.screenshot()).toString("base64");
  await page.close();
});

function buildSurveyOrder(sampleCount, overrides) {
  const sampleLines = buildTestSampleLines(sampleCount).map((line, index) => ({
    ...line,
    type: "bulk",
    volumeL: null,
    locationDesc: LOCATIONS[index % LOCATIONS.length],
    material: '9" floor tile',
    homogeneousAreaCode: `HA-${Math.floor(index / LOCATIONS.length) + 1}`,
    analysisCode: "PLM",
    analysisName: "PLM, EPA 600/R-93/116",
  }));
  return buildTestOrder({
    id: ORDER_ID,
    specialty: "asbestos",
    turnaround: "3-day",
    isPositiveStop: true,
    projectName: "École <b>Sainte-Thérèse</b> & Annex",
    collectorLicenses: [buildLicense()],
    notes: "Call José & Zoë with results.\nPoint count anything <1%.",
    sampleLines,
    ...overrides,
  });
}

function buildLongestOrder() {
  const text = buildLongText("SECOND FLOOR MECHANICAL ROOM, NORTHWEST CORNER ");
  return buildSurveyOrder(0, {
    organizationName: text,
    organizationAddress: text,
    projectName: text,
    projectAddress: text,
    labName: text,
    labAddress: text,
    notes: buildLongText("Handle the bags with care and keep them upright.\n", 5000),
    sampleLines: buildTestSampleLines(12, { locationDesc: text, material: text }),
  });
}

const RECEIPT = {
  status: "received",
  receivedAt: "2027-01-11T14:12:00.000Z",
  receivedByName: "Zoë Müller",
  receivedNote: "Seal intact, one bag torn",
  sampleConditions: { "sample-2": "damaged" },
};

describe.each([
  ["1-sample", buildSurveyOrder(1)],
  ["60-sample", buildSurveyOrder(60, RECEIPT)],
  ["200-sample", buildSurveyOrder(200)],
  ["longest-text", buildLongestOrder()],
])("a %s chain of custody", (name, order) => {
  let pdf;
  let pageTexts;

  beforeAll(async () => {
    const html = await buildCustodyHtml({ order, signatureBase64 });
    pdf = await printHtmlToPdf({ html, ...LETTER_PAGE });
    pageTexts = extractPdfText(pdf).split(PAGE_SEPARATOR).slice(0, -1);
    saveTestOutput(`custody-${name}.pdf`, pdf);
  });

  test("prints the order number and the true page count on every page", () => {
    const references = pageTexts.map((text) => text.match(/NGE-\S+ · Page \d+ of \d+/)?.[0]);

    expect(references).toEqual(
      pageTexts.map((_, index) => `NGE-270108-A302 · Page ${index + 1} of ${pageTexts.length}`),
    );
  });

  test("repeats the table header on every page that lists samples", () => {
    const hasHeaderByPage = pageTexts.map((text) => /Sample ID +Type +Location/.test(text));

    expect(hasHeaderByPage).toEqual(pageTexts.map((text) => text.includes("270108-A301-")));
  });

  test("lists every sample once, in order", () => {
    const printedCodes = pageTexts.join("").match(/270108-A301-\d+/g);

    expect(printedCodes).toEqual(order.sampleLines.map((line) => line.sampleCode));
  });

  test("has a QR code that decodes to the order ID", () => {
    expect(decodeQrCode(renderPdfPage(pdf, { dotsPerInch: 200 }))).toBe(ORDER_ID);
  });
});
