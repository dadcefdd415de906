/** A sort comparator by code unit. */
export function compareText(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
