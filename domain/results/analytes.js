import { isBulkAsbestosMethod, isDetection } from "./findings";

export const ASBESTOS_MINERALS = [
  "Chrysotile",
  "Amosite",
  "Crocidolite",
  "Tremolite",
  "Anthophyllite",
  "Actinolite",
];

const FUNGAL_TAXA = [
  "Alternaria",
  "Ascospores",
  "Aspergillus/Penicillium",
  "Basidiospores",
  "Chaetomium",
  "Cladosporium",
  "Curvularia",
  "Epicoccum",
  "Fusarium",
  "Stachybotrys",
  "Ulocladium",
];

const MOLD_METHODS = ["spore_trap", "direct_examination", "culture"];

const ASBESTOS_PATTERN = new RegExp(["asbestos", ...ASBESTOS_MINERALS].join("|"), "i");
const NON_ASBESTOS_PATTERN =
  /non[- ]?(asbestos|fibrous)|cellulose|glass|wool|synthetic|binder|matrix|gypsum|quartz|calcite/i;
const UNNAMED_ANALYTE_KEYS = ["", "-", "n/a", "none", "nonedetected", "total"];
const LEAD_PATTERN = /\b(lead|pb)\b/i;
const OTHER_METAL_PATTERN =
  /\b(arsenic|barium|beryllium|cadmium|chromium|copper|mercury|nickel|selenium|silver|zinc)\b/i;

// An analyte that consists of these tokens names no mineral or taxon.
const GENERIC_ASBESTOS_TOKEN_PATTERN = /^(asbestos|content|percent|fibers|structures|plm|tem)$/;
const GENERIC_SPORE_TOKEN_PATTERN =
  /^(grand|totals?|fungi|fungal|molds?|spores?|structures|counts?|concentration)$/;

export function isMoldMethod(method) {
  return MOLD_METHODS.includes(method);
}

export function getSuggestedAnalytes(method) {
  if (isBulkAsbestosMethod(method) || method === "tem") {
    return ASBESTOS_MINERALS;
  }
  return isMoldMethod(method) ? FUNGAL_TAXA : [];
}

/** Returns the key under which spellings of one analyte or layer name are equal. */
export function getNameKey(name) {
  return (name ?? "").toLowerCase().replace(/[\s.]/g, "");
}

function hasOnlyTokens(analyte, tokenPattern) {
  const tokens = (analyte ?? "").toLowerCase().match(/[a-z]+/g) ?? [];
  return tokens.every((token) => tokenPattern.test(token));
}

/** Returns whether `analyte` covers every mineral: "Total asbestos", "Asbestos" or no name. */
export function isAsbestosTotal(analyte) {
  return (
    UNNAMED_ANALYTE_KEYS.includes(getNameKey(analyte)) ||
    /\btotal\b/i.test(analyte) ||
    hasOnlyTokens(analyte, GENERIC_ASBESTOS_TOKEN_PATTERN)
  );
}

/** Returns whether `analyte` covers every taxon: "Total fungi" or no name, but not "Total pollen". */
export function isSporeTotal(analyte) {
  return hasOnlyTokens(analyte, GENERIC_SPORE_TOKEN_PATTERN);
}

function classifyMetal(analyte) {
  if (LEAD_PATTERN.test(analyte)) {
    return "regulated";
  }
  return OTHER_METAL_PATTERN.test(analyte) ? "unrelated" : "unknown";
}

/**
 * Returns whether `finding` reports the `substance` (asbestos, lead or fibers) that a limit
 * regulates: "regulated", "unrelated" (cellulose in a PLM result) or "unknown" (a misspelled mineral).
 */
export function classifyFinding(finding, substance) {
  const { analyte, value, unit } = finding;
  const isTotalPercentage = getNameKey(analyte) === "total" && unit === "%" && isDetection(finding);
  if (substance === "asbestos" && isTotalPercentage) {
    // 100% is the sum of a layer's components. A lower "Total" may include other fibers.
    return value === 100 ? "unrelated" : "unknown";
  }
  if (UNNAMED_ANALYTE_KEYS.includes(getNameKey(analyte)) || substance === "fibers") {
    return "regulated";
  }
  if (substance === "lead") {
    return classifyMetal(analyte);
  }
  const matchesAsbestos = ASBESTOS_PATTERN.test(analyte.replace(/non[- ]?asbestos/i, ""));
  const matchesOtherMaterial = NON_ASBESTOS_PATTERN.test(analyte);
  if (matchesAsbestos === matchesOtherMaterial) {
    return "unknown";
  }
  return matchesAsbestos ? "regulated" : "unrelated";
}
