import { getDocument } from "pdfjs-dist/build/pdf.mjs";
// Importing the worker makes PDF.js run on the main thread, so it needs no URL of its own.
import "pdfjs-dist/build/pdf.worker.min.mjs";
import { createCanvas } from "./images";

const RENDER_SCALE = 2;

/** Returns one canvas for each page of the PDF in `bytes`. */
export async function renderPdfPages(bytes) {
  const pdfDocument = await getDocument({ data: bytes }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    const page = await pdfDocument.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = createCanvas(viewport.width, viewport.height);
    canvas.style.width = "100%";
    await page.render({ canvasContext: canvas.getContext("2d"), viewport }).promise;
    canvases.push(canvas);
  }
  await pdfDocument.destroy();
  return canvases;
}
