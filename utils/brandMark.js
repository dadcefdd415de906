export const BRAND_MARK_VIEW_BOX = "0 0 48 48";

/** A map pin with a flask cut out of it: from the site to the lab. Fill with the even-odd rule. */
export const BRAND_MARK_PATH = [
  "M24 2C14.1 2 6.5 9.6 6.5 19.2c0 10.6 10.4 20.9 15.7 25.9a2.6 2.6 0 0 0 3.6 0",
  "c5.3-5 15.7-15.3 15.7-25.9C41.5 9.6 33.9 2 24 2Z",
  "M20.2 8.6h7.6a1.2 1.2 0 0 1 0 2.4h-.5v5.2l5.5 9.2a2.3 2.3 0 0 1-2 3.5",
  "H17.2a2.3 2.3 0 0 1-2-3.5l5.5-9.2V11h-.5a1.2 1.2 0 0 1 0-2.4Z",
  "M20.3 24.6a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0-3.4 0Z",
  "M24.5 21a1.15 1.15 0 1 0 2.3 0a1.15 1.15 0 1 0-2.3 0Z",
].join("");

/** Returns the mark as SVG markup, `size` pixels square, for documents and icon files. */
export function buildBrandMarkSvg({ size, color }) {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" ` +
    `viewBox="${BRAND_MARK_VIEW_BOX}">` +
    `<path fill="${color}" fill-rule="evenodd" d="${BRAND_MARK_PATH}"/></svg>`
  );
}
