import { STARTER_ANALYSES } from "../../../domain/starterAnalyses";

export function buildAnalysis(overrides = {}) {
  return {
    code: "RADON",
    name: "Radon, charcoal canister",
    specialty: "other",
    sampleTypes: ["air"],
    defaultUnit: "pCi/L",
    method: null,
    ...overrides,
  };
}

export function buildLab(overrides = {}) {
  return {
    id: "lab-1",
    orgId: "org-1",
    name: "Brookfield Analytical",
    shipAddress: "200 Example Parkway\nSpringfield, NJ 07081",
    accreditations: ["AIHA EMLAP", "NVLAP"],
    analyses: STARTER_ANALYSES,
    isArchived: false,
    createdAt: Date.UTC(2027, 0, 4),
    updatedAt: Date.UTC(2027, 0, 4),
    ...overrides,
  };
}
