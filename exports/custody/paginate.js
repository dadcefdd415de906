import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

// iOS does not repeat a table's header on later pages, so the document is split into pages here.
// All sizes are CSS pixels and mirror template.js. Estimates are upper bounds.
const PAGE_HEIGHT = 935;
const LINE_HEIGHT = 13;
const NARROW_CHARACTER_WIDTH = 5.6;
const WIDE_CHARACTER_WIDTH = 8.5;
const WIDE_CHARACTER_PATTERN = /[A-Zmw@%&\u0100-\uFFFF]/g;

const CELL_PADDING = 10;
const TABLE_HEADER_HEIGHT = 32;
const NOTES_HEADER_HEIGHT = 26;
const SIGNATURE_HEIGHT = 76;
const TEXT_WIDTHS = { notes: 700, firm: 440, detail: 280, transfer: 330 };
const FIRM_NAME_SCALE = 1.6;

export const SAMPLE_COLUMNS = [
  { title: "No.", width: 28 },
  { title: "Sample ID", width: 110 },
  { title: "Type", width: 66 },
  { title: "Location", width: 128 },
  { title: "Material", width: 112 },
  { title: "Collected", width: 82 },
  { title: "Vol. / area", width: 60 },
  { title: "Analysis", width: 134 },
];

function estimateLineCount(paragraph, width) {
  const wideCount = paragraph.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const narrowCount = paragraph.length - wideCount;
  const textWidth = wideCount * WIDE_CHARACTER_WIDTH + narrowCount * NARROW_CHARACTER_WIDTH;
  return Math.ceil(textWidth / width);
}

function estimateTextHeight(paragraphs, width) {
  return LINE_HEIGHT * sumBy(paragraphs.filter(Boolean), (text) => estimateLineCount(text, width));
}

function estimateRowHeight(row) {
  const cellHeights = row.cells.map(({ text, detail, alert }, index) =>
    estimateTextHeight([text, detail, alert], SAMPLE_COLUMNS[index].width - CELL_PADDING),
  );
  return Math.max(...cellHeights) + CELL_PADDING;
}

function estimateLetterheadHeight({ organizationName, organizationContact }) {
  const nameHeight = estimateTextHeight([organizationName], TEXT_WIDTHS.firm / FIRM_NAME_SCALE);
  const contactHeight = estimateTextHeight([organizationContact], TEXT_WIDTHS.firm);
  return nameHeight * FIRM_NAME_SCALE + Math.max(contactHeight, LINE_HEIGHT) + CELL_PADDING;
}

/** Returns the height of a row of `boxes`, each `{ name, lines }` under a caption. */
function estimateBoxRowHeight(boxes, textWidth) {
  const textHeights = boxes.map(({ name, lines }) =>
    estimateTextHeight([name, ...lines], textWidth),
  );
  return Math.max(...textHeights) + LINE_HEIGHT + 2 * CELL_PADDING;
}

function estimateTransferHeight({ relinquishment, receipt }) {
  return estimateBoxRowHeight([relinquishment, receipt], TEXT_WIDTHS.transfer) + SIGNATURE_HEIGHT;
}

/**
 * Distributes a chain of custody over pages, in reading order. Returns
 * `[{ hasDetails, rows, noteParagraphs, hasTransfer }]`.
 */
export function paginateCustody(custody) {
  const pages = [];
  const bodyHeight = PAGE_HEIGHT - estimateLetterheadHeight(custody) - TABLE_HEADER_HEIGHT;
  let remainingHeight = 0;

  function allocateHeight(height, followingHeight = 0) {
    if (height + followingHeight > remainingHeight) {
      pages.push({ hasDetails: false, rows: [], noteParagraphs: [], hasTransfer: false });
      remainingHeight = bodyHeight;
    }
    remainingHeight -= height;
    return pages[pages.length - 1];
  }

  const detailsHeight = sumBy(custody.detailRows, ({ boxes }) =>
    estimateBoxRowHeight(boxes, TEXT_WIDTHS.detail),
  );
  const noteHeights = custody.noteParagraphs.map(
    (paragraph, index) =>
      estimateTextHeight([paragraph], TEXT_WIDTHS.notes) + (index === 0 ? NOTES_HEADER_HEIGHT : 0),
  );
  const transferHeight = estimateTransferHeight(custody);
  const closingHeight = sum(noteHeights) + transferHeight;

  allocateHeight(detailsHeight).hasDetails = true;
  custody.rows.forEach((row, index) => {
    // The last sample moves with the signatures, so that nobody signs a page without samples.
    const isKeptWithClosing = index === custody.rows.length - 1 && closingHeight < bodyHeight / 2;
    allocateHeight(estimateRowHeight(row), isKeptWithClosing ? closingHeight : 0).rows.push(row);
  });
  custody.noteParagraphs.forEach((paragraph, index) => {
    allocateHeight(noteHeights[index]).noteParagraphs.push(paragraph);
  });
  allocateHeight(transferHeight).hasTransfer = true;
  return pages;
}
