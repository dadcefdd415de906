import { toCanvas } from "html-to-image";
import { PDFDocument } from "pdf-lib/dist/pdf-lib.min.js";
import { encodeCanvas } from "./images";

const PIXELS_PER_POINT = 96 / 72;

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

/** Cuts one tall image into pages. A browser has no API that applies page breaks to a PDF file. */
async function buildPdf(canvas, { width, height }) {
  const pdfDocument = await PDFDocument.create();
  const image = await pdfDocument.embedJpg(await encodeCanvas(canvas));
  const imageHeight = Math.floor((canvas.height * width) / canvas.width);
  for (let offset = 0; offset < imageHeight; offset += height) {
    const page = pdfDocument.addPage([width, height]);
    page.drawImage(image, { y: height - imageHeight + offset, width, height: imageHeight });
  }
  return pdfDocument.save();
}

export function createBrowserPrinter(files) {
  const sourcesByUri = new Map();

  async function createPdf({ html, width = 612, height = 792 }) {
    const source = { html, width, height };
    const frame = await loadFrame(source);
    const canvas = await toCanvas(frame.contentDocument.documentElement, {
      pixelRatio: 2,
      backgroundColor: "white",
    });
    frame.remove();
    const uri = await files.writeTemporaryBytes("document.pdf", await buildPdf(canvas, source));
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
