import deburr from "lodash/deburr";

function normalizeText(text) {
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'");
}

/**
 * Returns `searchRows(rows, query)`, which keeps the rows that contain every word of `query` in any
 * of `getSearchFields(row)`, ignoring case and accents. Each row's text is cached by identity, so
 * rows must be immutable.
 */
export function createRowSearch(getSearchFields) {
  const searchTextByRow = new WeakMap();

  function getSearchText(row) {
    let searchText = searchTextByRow.get(row);
    if (searchText === undefined) {
      searchText = normalizeText(getSearchFields(row).join("\n"));
      searchTextByRow.set(row, searchText);
    }
    return searchText;
  }

  return function searchRows(rows, query) {
    const terms = normalizeText(query).split(/\s+/).filter(Boolean);
    if (terms.length === 0) {
      // Filling the cache when a list opens keeps that work out of the first keystroke.
      rows.forEach(getSearchText);
    }
    let matchingRows = rows;
    for (const term of terms) {
      matchingRows = matchingRows.filter((row) => getSearchText(row).includes(term));
    }
    return matchingRows;
  };
}
