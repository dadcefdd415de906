import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import jsQR from "jsqr";
import { PDFDocument } from "pdf-lib";
import { PNG } from "pngjs";
import { launchChromium } from "../../dev/chromium";

const OUTPUT_DIRECTORY = path.resolve("screenshots/browser-tests");
const MAX_OUTPUT_BYTES = 200 * 1024 * 1024;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Opens a Playwright page. `options` are those of `browser.newPage`. */
export function openPage(options) {
  return browser.newPage(options);
}

/** Prints `html` with no network. `width` and `height` are points; a CSS `@page` size overrides. */
export async function printHtmlToPdf({ html, width = 612, height = 792 }) {
  const page = await openPage({ offline: true });
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${width / 72}in`,
    height: `${height / 72}in`,
    preferCSSPageSize: true,
    printBackground: true,
  });
  await page.close();
  return pdf;
}

/** Returns `{ width, height }` in points for each page. */
export async function getPdfPageSizes(pdf) {
  const pdfDocument = await PDFDocument.load(new Uint8Array(pdf));
  return pdfDocument.getPages().map((page) => page.getSize());
}

function runPoppler(command, commandArguments, pdf) {
  return execFileSync(command, commandArguments, { input: pdf, maxBuffer: MAX_OUTPUT_BYTES });
}

function buildPageRange(pageNumber) {
  return ["-f", String(pageNumber), "-l", String(pageNumber)];
}

/** Returns the text of the page with the 1-based `pageNumber`, or of all pages without it. */
export function extractPdfText(pdf, { pageNumber } = {}) {
  const pageRange = pageNumber ? buildPageRange(pageNumber) : [];
  return runPoppler("pdftotext", ["-layout", ...pageRange, "-", "-"], pdf).toString();
}

/** Returns one page as PNG bytes. */
export function renderPdfPage(pdf, { pageNumber = 1, dotsPerInch = 150 } = {}) {
  const options = ["-png", "-r", String(dotsPerInch), ...buildPageRange(pageNumber)];
  return runPoppler("pdftoppm", [...options, "-"], pdf);
}

/** Returns the text of the QR code in the PNG bytes, or null when there is none. */
export function decodeQrCode(png) {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}

/** Writes `bytes` to screenshots/browser-tests for visual review. */
export function saveTestOutput(fileName, bytes) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
}
