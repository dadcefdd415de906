import sortBy from "lodash/sortBy";

const SORT_KEY_DIGIT_COUNT = 20;
const DEFAULT_LISTED_CODE_COUNT = 3;
// "01A" or "HA-3-b": a group that ends in a digit, an optional separator and one letter.
const LETTERED_CODE_PATTERN = /^(.*\d)([-_. ]?)([a-z])$/i;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** Returns the form in which codes are compared: letter case, spaces and dash style are ignored. */
export function normalizeSampleCode(code) {
  return code
    .replace(/\s+/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .toUpperCase();
}

/** Returns a key whose string order is the natural order of `code`: 2 precedes 10. */
export function getCodeSortKey(code) {
  return normalizeSampleCode(code).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, "0"),
  );
}

export function sortBySampleCode(rows) {
  return sortBy(rows, (row) => getCodeSortKey(row.sampleCode));
}

/** Returns a Set with the ID of every sample whose code another of `samples` also has. */
export function findDuplicateSampleIds(samples) {
  const firstIdByCode = new Map();
  const duplicateIds = new Set();
  for (const { id, sampleCode } of samples) {
    const code = normalizeSampleCode(sampleCode);
    if (firstIdByCode.has(code)) {
      duplicateIds.add(firstIdByCode.get(code)).add(id);
    } else {
      firstIdByCode.set(code, id);
    }
  }
  return duplicateIds;
}

/** Returns "03" for "270108-A301-03". A code without that prefix is returned unchanged. */
export function getShortSampleCode(code, inspectionNumber) {
  const prefix = `${inspectionNumber}-`;
  return code.startsWith(prefix) && code !== prefix ? code.slice(prefix.length) : code;
}

/** Returns "01, 02, 03 and 2 more" for five `codes` and a `maxCount` of 3. */
export function formatCodeList(codes, maxCount = DEFAULT_LISTED_CODE_COUNT) {
  const listedCodes = codes.slice(0, maxCount).join(", ");
  const remainingCount = codes.length - maxCount;
  return remainingCount > 0 ? `${listedCodes} and ${remainingCount} more` : listedCodes;
}

function incrementDigits(digits) {
  // A scanned code can have more digits than a Number represents exactly.
  return String(BigInt(digits) + BigInt(1)).padStart(digits.length, "0");
}

function incrementLastNumber(code) {
  if (!LAST_NUMBER_PATTERN.test(code)) {
    return `${code}-02`;
  }
  return code.replace(LAST_NUMBER_PATTERN, incrementDigits);
}

/** Returns the first code of the next group: "01C" gives "02A", and "07" gives "08". */
function advanceGroup(code) {
  const match = LETTERED_CODE_PATTERN.exec(code);
  if (!match) {
    return incrementLastNumber(code);
  }
  const [, group, separator, letter] = match;
  const firstLetter = letter === letter.toUpperCase() ? "A" : "a";
  return `${incrementLastNumber(group)}${separator}${firstLetter}`;
}

function advanceCode(code) {
  const letter = LETTERED_CODE_PATTERN.exec(code)?.[3];
  if (!letter || letter.toUpperCase() === "Z") {
    return advanceGroup(code);
  }
  return code.slice(0, -1) + String.fromCharCode(letter.charCodeAt(0) + 1);
}

/**
 * Returns the first code after `previousCode` that is not in `usedCodes`. With `isNewGroup`, a
 * lettered code advances its number ("01C" to "02A") instead of its letter.
 */
export function findNextCode(previousCode, usedCodes, { isNewGroup = false } = {}) {
  const normalizedCodes = new Set(usedCodes.map(normalizeSampleCode));
  const getFollowingCode = isNewGroup ? advanceGroup : advanceCode;
  let code = getFollowingCode(previousCode);
  while (normalizedCodes.has(normalizeSampleCode(code))) {
    code = getFollowingCode(code);
  }
  return code;
}
