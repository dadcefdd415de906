import { isBulkAsbestosMethod } from "./findings";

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

export function isTotalAnalyte(analyte) {
  return /\btotal\b/i.test(analyte ?? "");
}

/**
 * Returns whether `analyte` is the `substance` (asbestos, lead or fibers) that a limit regulates:
 * "regulated", "unrelated" (cellulose in a PLM result) or "unknown" (a misspelled mineral).
 */
export function classifyAnalyte(analyte, substance) {
  if (UNNAMED_ANALYTE_KEYS.includes(getNameKey(analyte)) || substance === "fibers") {
    return "regulated";
  }
  if (substance === "lead") {
    return LEAD_PATTERN.test(analyte) ? "regulated" : "unknown";
  }
  const matchesAsbestos = ASBESTOS_PATTERN.test(analyte.replace(/non[- ]?asbestos/i, ""));
  const matchesOtherMaterial = NON_ASBESTOS_PATTERN.test(analyte);
  if (matchesAsbestos === matchesOtherMaterial) {
    return "unknown";
  }
  return matchesAsbestos ? "regulated" : "unrelated";
}
