import { convertToSquareFeet, SQUARE_CENTIMETERS_PER_SQUARE_FOOT } from "../samples/measurements";
import { isFieldBlank } from "../samples/types";

export const RATING_UNIT = "rating";

// Spellings that differ only in case, spacing, "u" for "µ" or "2" for "²" need no alias.
const ALIASES_BY_UNIT = {
  "%": ["percent", "pct", "wt%", "% wt", "% by weight", "% w/w"],
  ppm: [],
  ppb: [],
  "mg/kg": [],
  "µg/g": [],
  "mg/cm²": [],
  "µg/cm²": [],
  "µg/100 cm²": [],
  "µg/m²": [],
  "µg/ft²": ["ug/sq ft", "ug/sf"],
  µg: ["ug/wipe", "ug/sample", "total ug"],
  "µg/L": [],
  "mg/L": [],
  "µg/m³": [],
  "mg/m³": [],
  "f/cc": ["fibers/cc", "f/cm3", "f/mL"],
  "f/mm²": ["fibers/mm2"],
  "s/mm²": ["str/mm2", "structures/mm2"],
  "s/cc": ["str/cc", "structures/cc"],
  "spores/m³": ["count/m3", "counts/m3"],
  CFU: [],
  "CFU/m³": [],
  "CFU/mL": [],
  [RATING_UNIT]: [],
};

// A field blank has no area or volume, so a lab cannot report a concentration for it.
const BLANK_UNITS_BY_UNIT = new Map([
  ["µg/ft²", "µg"],
  ["f/cc", "f/mm²"],
]);

// Target unit → source unit → multiplier. The target fixes the matrix: "ppm" is mg/kg in a solid
// and mg/L in water.
const CONVERSION_FACTORS = {
  "%": { ppm: 1e-4, "mg/kg": 1e-4, "µg/g": 1e-4 },
  ppm: { "%": 1e4, "mg/kg": 1, "µg/g": 1 },
  "mg/cm²": { "µg/cm²": 1e-3 },
  "µg/ft²": {
    "µg/cm²": SQUARE_CENTIMETERS_PER_SQUARE_FOOT,
    "µg/100 cm²": SQUARE_CENTIMETERS_PER_SQUARE_FOOT / 100,
    "µg/m²": SQUARE_CENTIMETERS_PER_SQUARE_FOOT / 10_000,
  },
  "µg/L": { ppb: 1, "mg/L": 1000, ppm: 1000 },
};

function getUnitKey(text) {
  return text
    .toLowerCase()
    .replace(/[\u00b5\u03bc]|mc(?=g)/g, "u")
    .replace(/²/g, "2")
    .replace(/³/g, "3")
    .replace(/[\s^.]/g, "");
}

const UNITS_BY_KEY = new Map(
  Object.entries(ALIASES_BY_UNIT).flatMap(([unit, aliases]) =>
    [unit, ...aliases].map((spelling) => [getUnitKey(spelling), unit]),
  ),
);

/** Returns the unit that result entry suggests for a sample line, or null. */
export function getSuggestedUnit(line) {
  const blankUnit = isFieldBlank(line) ? BLANK_UNITS_BY_UNIT.get(line.defaultUnit) : null;
  return blankUnit ?? line.defaultUnit;
}

/** Returns the standard spelling of `text` ("ug/ft2" → "µg/ft²"), or null for an unknown unit. */
export function findKnownUnit(text) {
  return UNITS_BY_KEY.get(getUnitKey(text)) ?? null;
}

/** Returns the standard spelling of a known unit, an unknown unit as typed, or null when blank. */
export function normalizeUnit(text) {
  const trimmedText = text?.trim();
  return trimmedText ? (findKnownUnit(trimmedText) ?? trimmedText) : null;
}

/**
 * Returns `value` in `targetUnit`, unrounded, or null when `unit` cannot be converted to it.
 * `areaCm2` converts the mass on a wipe to a loading.
 */
export function convertValue({ value, unit }, targetUnit, areaCm2) {
  const sourceUnit = findKnownUnit(unit ?? "");
  if (sourceUnit === targetUnit) {
    return value;
  }
  if (sourceUnit === "µg" && targetUnit === "µg/ft²") {
    return areaCm2 > 0 ? value / convertToSquareFeet(areaCm2) : null;
  }
  const factor = CONVERSION_FACTORS[targetUnit]?.[sourceUnit];
  return factor === undefined ? null : value * factor;
}
