import { toCanvas } from "html-to-image";

const MIME_TYPES = { jpg: "image/jpeg", png: "image/png" };

export function createCanvas(width, height) {
  return Object.assign(document.createElement("canvas"), { width, height });
}

export async function encodeCanvas(canvas, { format = "jpg", quality = 0.9 } = {}) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, MIME_TYPES[format], quality));
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImages(files) {
  async function resizeImage(uri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(new Blob([await files.readBytes(uri)]));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = createCanvas(width, height);
    canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
    const bytes = await encodeCanvas(canvas, { quality });
    return { uri: await files.writeTemporaryBytes("resized.jpg", bytes), width, height };
  }

  async function captureView(viewRef, { format }) {
    const canvas = await toCanvas(viewRef.current);
    return files.writeTemporaryBytes(`view.${format}`, await encodeCanvas(canvas, { format }));
  }

  return { resizeImage, captureView };
}
