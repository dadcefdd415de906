import Mustache from "mustache";
import QRCode from "qrcode";

const POINTS_PER_INCH = 72;

function buildPageSetup(widthInches, heightInches, marginInches) {
  const margin = marginInches * POINTS_PER_INCH;
  return {
    width: widthInches * POINTS_PER_INCH,
    height: heightInches * POINTS_PER_INCH,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

// Sizes in points, as `printer.createPdf` takes them.
export const LABEL_PAGE = buildPageSetup(4, 6, 0);
export const LETTER_PAGE = buildPageSetup(8.5, 11, 0.5);

// The body has a fixed width because iOS scales a page to fit, which then gives Android's scale.
const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: {{page.width}}pt {{page.height}}pt; margin: {{page.margins.top}}pt; }
  * { box-sizing: border-box; margin: 0; }
  body {
    width: {{contentWidth}}pt;
    font-family: Helvetica, Arial, Roboto, sans-serif;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  svg, img { display: block; }
  .multiline { white-space: pre-line; }
  {{>styles}}
</style>
</head>
<body>{{>body}}</body>
</html>`;

/**
 * Renders a printable HTML document. `partials` holds the Mustache templates `styles` and `body`.
 * Users' text must go through `{{name}}`, which escapes it.
 */
export function renderDocument({ title, page, partials, view }) {
  const contentWidth = page.width - page.margins.left - page.margins.right;
  return Mustache.render(DOCUMENT_TEMPLATE, { ...view, title, page, contentWidth }, partials);
}

/** Resolves to inline SVG markup that includes the four-module quiet zone. */
export function buildQrCodeSvg(text) {
  return QRCode.toString(text, { type: "svg", errorCorrectionLevel: "Q", margin: 4 });
}
