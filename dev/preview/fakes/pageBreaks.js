/** Returns the vertical extent of `element` and its CSS page break rules. */
function measureBlock(element) {
  const { breakBefore, breakInside, breakAfter } = getComputedStyle(element);
  const { top, bottom } = element.getBoundingClientRect();
  const nextTop = element.nextElementSibling?.getBoundingClientRect().top ?? bottom;
  const isKeptWithNext = breakAfter === "avoid";
  return {
    top: Math.floor(top),
    // A block that overlaps the next one moves to a new page with it.
    bottom: Math.floor(isKeptWithNext ? nextTop + 1 : bottom),
    startsPage: breakBefore === "page",
    isUnbreakable: breakInside === "avoid" || isKeptWithNext || element.matches("p, li, img"),
  };
}

function findPageBottom(blocks, pageTop, maxBottom) {
  const firstMovedBlock = blocks
    .filter(({ top }) => top > pageTop && top < maxBottom)
    .find((block) => block.startsPage || (block.isUnbreakable && block.bottom > maxBottom));
  return firstMovedBlock ? findPageBottom(blocks, pageTop, firstMovedBlock.top) : maxBottom;
}

/** Returns the `{ top, bottom }` of each page of `body`, in pixels, none taller than `pageHeight`. */
export function findPageRanges(body, pageHeight) {
  const blocks = [...body.querySelectorAll("*")].map(measureBlock);
  const contentBottom = measureBlock(body).bottom;
  const pageRanges = [];
  let top = 0;
  while (top < contentBottom) {
    const bottom = findPageBottom(blocks, top, top + pageHeight);
    pageRanges.push({ top, bottom });
    top = bottom;
  }
  return pageRanges;
}
