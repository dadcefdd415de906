import uniq from "lodash/uniq";
import { PageSizes, PDFDocument, rgb, StandardFonts } from "pdf-lib";

import { formatResultLines } from "../../domain/results/formatFinding";
import { formatSampleQuantity } from "../../domain/samples/measurements";
import { getSampleTitle } from "../../domain/samples/types";
import { formatDateTime, joinParts } from "../../utils/format";
import { drawSignature } from "./drawSignature";

// Coordinates are points from the bottom left corner. Every demo report fits on one page.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const COLUMN_POSITIONS = [MARGIN + 6, 150, 340];
const LINE_HEIGHT = 12;
const TABLE_TOP = 545;

const TEXT_COLOR = rgb(0.1, 0.12, 0.15);
const MUTED_COLOR = rgb(0.38, 0.42, 0.46);
const ACCENT_COLOR = rgb(0.03, 0.36, 0.35);
const STRIPE_COLOR = rgb(0.94, 0.96, 0.96);
const PAPER_COLOR = rgb(1, 1, 1);

function drawText({ page, fonts }, text, { weight = "regular", ...options }) {
  const defaults = { font: fonts[weight], size: 9, lineHeight: LINE_HEIGHT, color: TEXT_COLOR };
  page.drawText(text, { ...defaults, ...options });
}

function drawBand({ page }, top, height, color) {
  page.drawRectangle({ x: MARGIN, y: top - height, width: CONTENT_WIDTH, height, color });
}

function drawLetterhead(canvas, { lab, amendmentReason }) {
  const top = PAGE_HEIGHT - 62;
  drawText(canvas, lab.name, { x: MARGIN, y: top, size: 19, weight: "bold", color: ACCENT_COLOR });
  drawText(canvas, joinParts(lab.accreditations), { x: MARGIN, y: top - 17, color: MUTED_COLOR });
  drawText(canvas, lab.shipAddress, { x: 440, y: top + 7, color: MUTED_COLOR });
  drawBand(canvas, top - 30, 2, ACCENT_COLOR);
  const title = amendmentReason ? "Amended Certificate of Analysis" : "Certificate of Analysis";
  drawText(canvas, title, { x: MARGIN, y: top - 58, size: 14, weight: "bold" });
}

function drawOrderDetails(canvas, { order, time }) {
  const details = [
    ["Client", order.organizationName],
    ["Project", order.projectName],
    ["Order", order.number],
    ["Collected by", order.collectorName],
    ["Received", formatDateTime(order.receivedAt)],
    ["Reported", formatDateTime(time)],
    ["Method", joinParts(uniq(order.sampleLines.map((line) => line.analysisName)))],
  ];
  for (const [index, [label, value]] of details.entries()) {
    const x = MARGIN + (index % 3) * (CONTENT_WIDTH / 3);
    const y = 646 - Math.floor(index / 3) * 34;
    drawText(canvas, label.toUpperCase(), { x, y, size: 7, weight: "bold", color: MUTED_COLOR });
    drawText(canvas, value, { x, y: y - LINE_HEIGHT, size: 10 });
  }
}

/** `cells` are arrays of text lines. Returns the position of the row's bottom edge. */
function drawTableRow(canvas, cells, { top, fillColor, ...textOptions }) {
  const height = Math.max(...cells.map((lines) => lines.length)) * LINE_HEIGHT + 10;
  drawBand(canvas, top, height, fillColor);
  for (const [index, lines] of cells.entries()) {
    drawText(canvas, lines.join("\n"), { x: COLUMN_POSITIONS[index], y: top - 14, ...textOptions });
  }
  return top - height;
}

function drawResultsTable(canvas, { order, results }) {
  let top = drawTableRow(canvas, [["Sample ID"], ["Description"], ["Result"]], {
    top: TABLE_TOP,
    fillColor: ACCENT_COLOR,
    color: PAPER_COLOR,
    weight: "bold",
  });
  for (const [index, line] of order.sampleLines.entries()) {
    const description = [getSampleTitle(line), line.material, formatSampleQuantity(line)];
    const resultLines = formatResultLines(results[index]);
    const cells = [[line.sampleCode], description.filter(Boolean), resultLines];
    top = drawTableRow(canvas, cells, { top, fillColor: index % 2 ? STRIPE_COLOR : PAPER_COLOR });
  }
  drawBand(canvas, top, 0.5, MUTED_COLOR);
  return top;
}

function drawApproval(canvas, { analystName, amendmentReason }, { top, signatureImage }) {
  const note = amendmentReason
    ? `This report replaces the earlier one. ${amendmentReason}`
    : "Results relate only to the samples as received. Quality control met the method's criteria.";
  drawText(canvas, note, { x: MARGIN, y: top - 22 });
  canvas.page.drawImage(signatureImage, { x: MARGIN, y: top - 84, width: 132, height: 44 });
  drawText(canvas, `${analystName}, Approved Signatory`, {
    x: MARGIN,
    y: top - 96,
    weight: "bold",
  });
  const footer = "Demonstration data. The laboratory and these results are fictional.";
  drawText(canvas, footer, { x: MARGIN, y: 36, size: 8, color: MUTED_COLOR });
}

/** Resolves to PDF bytes. `report` is `{ order, lab, results, analystName, time, amendmentReason }`. */
export async function drawLabReport(report) {
  const document = await PDFDocument.create();
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };
  const signatureImage = await document.embedPng(
    drawSignature(report.analystName).toString("base64"),
  );
  const canvas = { page: document.addPage(PageSizes.Letter), fonts };

  drawLetterhead(canvas, report);
  drawOrderDetails(canvas, report);
  const tableBottom = drawResultsTable(canvas, report);
  drawApproval(canvas, report, { top: tableBottom, signatureImage });
  return document.save();
}
