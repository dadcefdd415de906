import { LABEL_PAGE } from "../../exports/html";
import { buildLabelHtml } from "../../exports/label";
import {
  decodeQrCode,
  extractPdfText,
  getPdfPageSizes,
  printHtmlToPdf,
  renderPdfPage,
  saveTestOutput,
} from "../support/browser";
import { buildLongText, buildTestOrder, buildTestSampleLines } from "../support/factories/orders";

const ORDER_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const THERMAL_PRINTER_DOTS_PER_INCH = 203;

describe.each([
  ["typical", {}],
  [
    "longest-regular",
    {
      organizationName: "NORTHGATE ENVIRONMENTAL HEALTH AND SAFETY CONSULTANTS",
      labName: "BROOKFIELD ENVIRONMENTAL MICROBIOLOGY GROUP",
      labAddress: `${"WAREHOUSE DOCK, 200 COMMONWEALTH WAY\n".repeat(3)}SPRINGFIELD, NJ 07081`,
    },
  ],
  [
    "longest",
    {
      organizationName: buildLongText("Northgate Environmental Consultants "),
      organizationAddress: buildLongText("14 Foundry Road\n"),
      labName: buildLongText("BROOKFIELD ANALYTICAL LABORATORIES "),
      labAddress: `${buildLongText("Loading dock\n", 190)} NJ 07081`,
    },
  ],
])("a label with %s names", (name, overrides) => {
  let pdf;

  beforeAll(async () => {
    const sampleLines = buildTestSampleLines(3);
    const order = buildTestOrder({ id: ORDER_ID, turnaround: "24h", sampleLines, ...overrides });
    pdf = await printHtmlToPdf({ html: await buildLabelHtml(order), ...LABEL_PAGE });
    saveTestOutput(`label-${name}.pdf`, pdf);
  });

  test("prints to one 4 × 6 in page", async () => {
    expect(await getPdfPageSizes(pdf)).toEqual([{ width: 288, height: 432 }]);
  });

  test("has a QR code that decodes to the order ID at 203 dpi", () => {
    const png = renderPdfPage(pdf, { dotsPerInch: THERMAL_PRINTER_DOTS_PER_INCH });

    expect(decodeQrCode(png)).toBe(ORDER_ID);
  });

  test("prints the turnaround, the postal code, the order number and the sample count", () => {
    expect(extractPdfText(pdf)).toMatch(/RUSH 24 H.*07081.*NGE-270108-A302.*3 samples/s);
  });
});
