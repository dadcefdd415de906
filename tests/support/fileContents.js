// The smallest contents that the app and the server accept as each kind of file.

export const PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

export const PNG_BYTES = new Uint8Array(Buffer.from(PNG_BASE64, "base64"));

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0];

/** Returns a JPEG header followed by `content`, which distinguishes one file from another. */
export function buildJpegBytes(content = "photo") {
  return new Uint8Array([...JPEG_HEADER, ...Buffer.from(content)]);
}

/** Returns a PDF header followed by `content`, padded to `byteCount` when that is given. */
export function buildPdfBytes({ content = "report", byteCount = 0 } = {}) {
  return new Uint8Array(Buffer.from(`%PDF-1.7\n${content}`.padEnd(byteCount)));
}
