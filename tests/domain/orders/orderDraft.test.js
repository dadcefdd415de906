import {
  buildDraftItems,
  buildDraftLines,
  canUsePositiveStop,
  EMPTY_ORDER_DRAFT,
  getAvailableLabs,
  isSignatureCurrent,
  selectLab,
  setAnalysis,
  setLab,
  setSelection,
} from "../../../domain/orders/orderDraft";
import { buildAnalysis, buildLab } from "../../support/factories/labs";
import { buildTestSampleLines } from "../../support/factories/orders";
import {
  buildAirSample,
  buildBulkSample,
  buildHomogeneousArea,
} from "../../support/factories/samples";

const lab = buildLab();
const otherLab = buildLab({ id: "lab-2" });

function buildItems(samples, { draft = EMPTY_ORDER_DRAFT, specialty = "asbestos" } = {}) {
  return buildDraftItems({ draft, samples, lab, specialty });
}

function buildBulkSamples(sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildBulkSample({ id: `sample-${index + 1}`, sampleCode: String(index + 1) }),
  );
}

describe("the lab", () => {
  test("is unavailable when archived or without an analysis for the specialty", () => {
    const labs = [lab, buildLab({ isArchived: true }), buildLab({ analyses: [buildAnalysis()] })];

    expect(getAvailableLabs(labs, "mold")).toEqual([lab]);
  });

  test("is the first preferred lab that is still available", () => {
    expect(selectLab([lab, otherLab], [null, "archived-lab", "lab-2", "lab-1"])).toBe(otherLab);
  });

  test("is the only lab when none is preferred", () => {
    expect(selectLab([lab], [])).toBe(lab);
  });

  test("is null when there are several and none is preferred", () => {
    expect(selectLab([lab, otherLab], [])).toBeNull();
  });

  test.each([
    ["lab-1", { "sample-1": "PLM" }],
    ["lab-2", {}],
  ])("changing from lab-1 to %s leaves the analyses %j", (labId, expectedCodes) => {
    const draft = { ...EMPTY_ORDER_DRAFT, analysisCodeBySampleId: { "sample-1": "PLM" } };

    expect(setLab(draft, lab, labId).analysisCodeBySampleId).toEqual(expectedCodes);
  });
});

describe("the selection", () => {
  test.each([
    [60, 60],
    [200, 200],
    [201, 200],
  ])("of %i samples starts with %i selected", (sampleCount, expectedCount) => {
    const items = buildItems(buildBulkSamples(sampleCount));

    expect(items.filter((item) => item.isSelected)).toHaveLength(expectedCount);
  });

  test("includes a sample that was logged after another was deselected", () => {
    const draft = setSelection(EMPTY_ORDER_DRAFT, buildItems(buildBulkSamples(1)), false);

    const items = buildItems(buildBulkSamples(2), { draft });

    expect(items.map((item) => item.isSelected)).toEqual([false, true]);
  });

  test("excludes a sample for which the lab has no analysis", () => {
    const [item] = buildItems([buildBulkSample({ type: "water" })]);

    expect(item).toMatchObject({ isSupported: false, isSelected: false });
  });
});

describe("the analysis", () => {
  test("is chosen when only one fits the sample type", () => {
    const [item] = buildItems([buildBulkSample({ type: "tape" })], { specialty: "mold" });

    expect(item.analysis.method).toBe("direct_examination");
  });

  test("is null when several fit", () => {
    const [item] = buildItems([buildBulkSample()]);

    expect(item.analysis).toBeNull();
    expect(item.offeredAnalyses.map((analysis) => analysis.code)).toEqual(["PLM", "PLM-400"]);
  });

  test("is set for all only on the samples that it fits", () => {
    const samples = [buildBulkSample(), buildAirSample({ id: "sample-2" })];
    const airDraft = setAnalysis(EMPTY_ORDER_DRAFT, buildItems(samples), "PCM");

    const draft = setAnalysis(airDraft, buildItems(samples), "PLM");

    const codes = buildItems(samples, { draft }).map((item) => item.analysis.code);
    expect(codes).toEqual(["PLM", "PCM"]);
  });
});

test("buildDraftLines copies the code of a sample's homogeneous area", () => {
  const items = buildItems([buildBulkSample({ homogeneousAreaId: "area-1" })]);

  const sampleLines = buildDraftLines(items, [buildHomogeneousArea({ code: "HA-07" })]);

  expect(sampleLines).toMatchObject([{ sampleId: "sample-1", homogeneousAreaCode: "HA-07" }]);
});

test.each([
  [true, 2, "area-1"],
  [false, 1, "area-1"],
  [false, 2, null],
])("canUsePositiveStop is %s for %i bulk lines in area %s", (expected, lineCount, areaId) => {
  const sampleLines = buildTestSampleLines(lineCount, { type: "bulk", homogeneousAreaId: areaId });

  expect(canUsePositiveStop(sampleLines)).toBe(expected);
});

describe("isSignatureCurrent", () => {
  const signature = { labId: "lab-1", sampleLines: buildTestSampleLines(2) };

  test("holds for the lab and lines that were signed", () => {
    expect(isSignatureCurrent(signature, lab, buildTestSampleLines(2))).toBe(true);
  });

  test.each([
    ["another lab", otherLab, buildTestSampleLines(2)],
    ["an added sample", lab, buildTestSampleLines(3)],
    ["a removed sample", lab, buildTestSampleLines(1)],
    ["an edited sample", lab, buildTestSampleLines(2, { volumeL: 75 })],
    ["another analysis", lab, buildTestSampleLines(2, { analysisCode: "CULTURE" })],
  ])("fails after %s", (_, currentLab, sampleLines) => {
    expect(isSignatureCurrent(signature, currentLab, sampleLines)).toBe(false);
  });
});
