import times from "lodash/times";

import {
  normalizeLab,
  parseAccreditations,
  validateAnalysis,
  validateLab,
} from "../../domain/labs";
import { SPECIALTIES } from "../../domain/specialties";
import { STARTER_ANALYSES } from "../../domain/starterAnalyses";
import { buildAnalysis, buildLab } from "../support/factories/labs";

describe("validateLab", () => {
  test("accepts a lab with every starter analysis", () => {
    expect(validateLab(buildLab({ analyses: STARTER_ANALYSES }))).toEqual({});
  });

  test("requires a name, an address and an analysis", () => {
    expect(validateLab(buildLab({ name: " ", shipAddress: "", analyses: [] }))).toEqual({
      name: "Enter the lab's name",
      shipAddress: "Enter the address that samples ship to",
      analyses: "Add at least one analysis",
    });
  });

  test("rejects analysis codes that differ only in case and whitespace", () => {
    const analyses = [buildAnalysis({ code: "PLM" }), buildAnalysis({ code: " plm" })];

    expect(validateLab(buildLab({ analyses }))).toEqual({
      analyses: "Two analyses have the code PLM",
    });
  });

  test("reports an invalid analysis on the analyses field", () => {
    const analyses = [buildAnalysis({ method: "constructor" })];

    expect(validateLab(buildLab({ analyses }))).toEqual({ analyses: "Choose a listed method" });
  });

  test.each([[[null]], [["PLM"]], ["PLM"], [[undefined]]])(
    "rejects the analyses %j",
    (analyses) => {
      expect(Object.keys(validateLab(buildLab({ analyses })))).toEqual(["analyses"]);
    },
  );

  test.each([
    [200, {}],
    [201, { analyses: "A lab can offer at most 200 analyses" }],
  ])("validates %i analyses", (analysisCount, expectedErrors) => {
    const analyses = times(analysisCount, (index) => buildAnalysis({ code: `A${index}` }));

    expect(validateLab(buildLab({ analyses }))).toEqual(expectedErrors);
  });

  test.each([
    [20, {}],
    [21, { accreditations: "List at most 20 accreditations" }],
  ])("validates %i accreditations", (accreditationCount, expectedErrors) => {
    const accreditations = times(accreditationCount, (index) => `ELAP ${index}`);

    expect(validateLab(buildLab({ accreditations }))).toEqual(expectedErrors);
  });
});

test("validateAnalysis names the analysis that already has the code", () => {
  const errors = validateAnalysis(buildAnalysis({ code: "tem" }), STARTER_ANALYSES);

  expect(errors).toEqual({ code: "TEM, AHERA already has this code" });
});

test("normalizeLab trims text, fills defaults and drops unknown fields", () => {
  const lab = {
    name: " Brookfield ",
    shipAddress: "200 Example Parkway\n",
    plan: "paid",
    analyses: [{ code: "RN ", name: "Radon", specialty: "other", constructor: 1 }],
  };

  expect(normalizeLab(lab)).toEqual({
    name: "Brookfield",
    shipAddress: "200 Example Parkway",
    accreditations: [],
    analyses: [
      {
        code: "RN",
        name: "Radon",
        specialty: "other",
        sampleTypes: [],
        defaultUnit: null,
        method: null,
      },
    ],
    isArchived: false,
  });
});

test("parseAccreditations splits at commas, semicolons and line breaks", () => {
  expect(parseAccreditations("AIHA EMLAP, NVLAP;\nNY ELAP,")).toEqual([
    "AIHA EMLAP",
    "NVLAP",
    "NY ELAP",
  ]);
});

test.each(SPECIALTIES)("the starter analyses cover %s", (specialty) => {
  expect(STARTER_ANALYSES).toContainEqual(expect.objectContaining({ specialty }));
});
