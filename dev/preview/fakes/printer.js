import { toCanvas } from "html-to-image";
import { PDFDocument } from "pdf-lib/dist/pdf-lib.min.js";
import { createCanvas, encodeCanvas } from "./images";
import { findPageRanges } from "./pageBreaks";

const PIXELS_PER_POINT = 96 / 72;
const PIXEL_RATIO = 2;
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function loadFrame({ html, width, height }) {
  const frame = document.createElement("iframe");
  frame.style.cssText = "position: fixed; left: -10000px; border: 0";
  Object.assign(frame, {
    width: width * PIXELS_PER_POINT,
    height: height * PIXELS_PER_POINT,
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  return frame;
}

async function renderHtml(source) {
  const frame = await loadFrame(source);
  const { documentElement, body } = frame.contentDocument;
  documentElement.style.scrollbarWidth = "none";
  const canvas = await toCanvas(documentElement, {
    height: documentElement.scrollHeight,
    pixelRatio: PIXEL_RATIO,
    backgroundColor: "white",
  });
  const pageRanges = findPageRanges(body, frame.clientHeight);
  frame.remove();
  return { canvas, pageRanges };
}

/** Returns a white canvas `pageHeight` pixels tall with one range of `canvas` at its top. */
function drawPage(canvas, { top, bottom }, pageHeight) {
  const context = createCanvas(canvas.width, pageHeight).getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, pageHeight);
  context.rect(0, 0, canvas.width, (bottom - top) * PIXEL_RATIO);
  context.clip();
  context.drawImage(canvas, 0, -top * PIXEL_RATIO);
  return context.canvas;
}

/** Cuts one tall image into pages. A browser has no API that applies page breaks to a PDF file. */
async function buildPdf({ html, width, height, margins }) {
  const contentSize = {
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
  const { canvas, pageRanges } = await renderHtml({ html, ...contentSize });
  const pageHeight = Math.ceil(contentSize.height * PIXELS_PER_POINT * PIXEL_RATIO);
  const pdfDocument = await PDFDocument.create();

  for (const pageRange of pageRanges) {
    const jpegBytes = await encodeCanvas(drawPage(canvas, pageRange, pageHeight));
    const image = await pdfDocument.embedJpg(jpegBytes);
    const page = pdfDocument.addPage([width, height]);
    page.drawImage(image, { x: margins.left, y: margins.bottom, ...contentSize });
  }
  return pdfDocument.save();
}

export function createBrowserPrinter(files) {
  const sourcesByUri = new Map();

  async function createPdf({ html, width, height, margins = NO_MARGINS }) {
    const source = { html, width, height, margins };
    const uri = await files.writeTemporaryBytes("document.pdf", await buildPdf(source));
    sourcesByUri.set(uri, source);
    return uri;
  }

  async function printPdf(uri) {
    if (!sourcesByUri.has(uri)) {
      const pdf = new Blob([await files.readBytes(uri)], { type: "application/pdf" });
      window.open(URL.createObjectURL(pdf));
      return;
    }
    // Printing the source HTML keeps its page breaks and margins.
    const frame = await loadFrame(sourcesByUri.get(uri));
    frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
    frame.contentWindow.print();
  }

  return { createPdf, printPdf };
}
