import { findTemplate } from "../../../domain/forms/templates";
import {
  getAreaChanges,
  getRecentValues,
  suggestNewSample,
  suggestNextSample,
  suggestSampleCode,
} from "../../../domain/samples/suggestions";
import {
  buildAirSample,
  buildBulkSample,
  buildFieldBlank,
  buildHomogeneousArea,
  buildWipeSample,
} from "../../support/factories/samples";

const inspectionNumber = "270108-A301";
const inspection = { number: inspectionNumber, specialty: "asbestos", answers: {} };

describe("suggestSampleCode", () => {
  const letteredSamples = [
    buildBulkSample({ sampleCode: "01A", homogeneousAreaId: "tile", createdAt: 1 }),
    buildBulkSample({ sampleCode: "02A", homogeneousAreaId: "mastic", createdAt: 2 }),
  ];

  test("starts at the inspection number followed by 01", () => {
    expect(suggestSampleCode({ samples: [], inspectionNumber })).toBe("270108-A301-01");
  });

  test("ignores a newer code that has no number", () => {
    const samples = [
      buildAirSample({ sampleCode: "270108-A301-04", createdAt: 1 }),
      buildAirSample({ sampleCode: "Outside", createdAt: 2 }),
    ];

    expect(suggestSampleCode({ samples, inspectionNumber })).toBe("270108-A301-05");
  });

  test.each([
    ["02B", null],
    ["01B", "tile"],
    ["03A", "plaster"],
  ])("suggests %s for homogeneousAreaId %j", (expectedCode, homogeneousAreaId) => {
    const code = suggestSampleCode({
      samples: letteredSamples,
      inspectionNumber,
      homogeneousAreaId,
    });

    expect(code).toBe(expectedCode);
  });
});

describe("suggestNewSample", () => {
  test.each([
    ["indoor_air", "air"],
    ["mold", "air"],
    ["lead", "dust-wipe"],
    ["asbestos", "bulk"],
    ["other", "air"],
  ])("the first %s sample has type %s", (specialty, type) => {
    const sample = suggestNewSample({ inspection: { ...inspection, specialty }, samples: [] });

    expect(sample).toEqual({ sampleCode: "270108-A301-01", type, purpose: "routine" });
  });

  test.each([
    ["asbestos", "surveyType", "Clearance", { type: "air", purpose: "clearance" }],
    ["asbestos", "surveyType", "Exposure monitoring", { type: "air", purpose: "personal" }],
    ["lead", "activity", "Clearance", { type: "dust-wipe", purpose: "clearance" }],
    ["mold", "assessmentType", "Post-remediation", { type: "air", purpose: "clearance" }],
  ])("the %s answer %s = %s gives %j", (specialty, key, value, expectedFields) => {
    const field = findTemplate([], specialty, 1).fields.find((candidate) => candidate.key === key);
    const answeredInspection = { ...inspection, specialty, answers: { [key]: value } };

    const sample = suggestNewSample({ inspection: answeredInspection, samples: [] });

    expect(field.options).toContain(value);
    expect(sample).toMatchObject(expectedFields);
  });

  test("takes type, purpose and flow from the newest sample that is not a blank", () => {
    const samples = [
      buildAirSample({ purpose: "clearance", flowLpm: 10, createdAt: 1 }),
      buildFieldBlank({ createdAt: 2 }),
    ];

    const sample = suggestNewSample({ inspection, samples });

    expect(sample).toMatchObject({ type: "air", purpose: "clearance", flowLpm: 10 });
  });

  test("a sample added from an area is a bulk sample of its material", () => {
    const area = buildHomogeneousArea({ id: "tile", description: "Floor tile" });

    const sample = suggestNewSample({ inspection, samples: [buildAirSample()], area });

    expect(sample).toMatchObject({
      type: "bulk",
      homogeneousAreaId: "tile",
      material: "Floor tile",
    });
  });
});

describe("suggestNextSample", () => {
  test("keeps type, material and area and advances the code", () => {
    const savedSample = buildWipeSample({ sampleCode: "W9", material: "Vinyl", length: 6 });

    const sample = suggestNextSample({ savedSample, samples: [savedSample] });

    expect(sample).toMatchObject({
      sampleCode: "W10",
      type: "dust-wipe",
      material: "Vinyl",
      length: 6,
    });
  });

  test.each([
    "locationDesc",
    "startAt",
    "stopAt",
    "collectedAt",
    "postCalibrationFlowLpm",
    "cassetteSerialNumber",
    "surfaceType",
    "notes",
  ])("clears %s", (field) => {
    const savedSample = buildAirSample();

    expect(suggestNextSample({ savedSample, samples: [savedSample] })).not.toHaveProperty(field);
  });

  test.each([
    ["field_blank", "field_blank"],
    ["outdoor_reference", "clearance"],
    ["duplicate", "clearance"],
  ])("in a clearance job, purpose %s is followed by %s", (purpose, expectedPurpose) => {
    const savedSample = buildAirSample({ purpose, createdAt: 2 });
    const samples = [buildAirSample({ purpose: "clearance", createdAt: 1 }), savedSample];

    expect(suggestNextSample({ savedSample, samples }).purpose).toBe(expectedPurpose);
  });
});

test("getRecentValues returns each location once, newest first", () => {
  const samples = ["room 104", "Library", null, "Room 104"].map((locationDesc, createdAt) =>
    buildBulkSample({ locationDesc, createdAt }),
  );

  expect(getRecentValues(samples, "locationDesc")).toEqual(["Room 104", "Library"]);
});

test.each([
  ["suggested", "01B", "02A"],
  ["typed", "X7", "X7"],
])("getAreaChanges turns the %s code %s into %s", (_, sampleCode, expectedCode) => {
  const samples = [buildBulkSample({ sampleCode: "01A", homogeneousAreaId: "tile" })];
  const area = buildHomogeneousArea({ id: "mastic", description: "Black mastic" });
  const values = { sampleCode, homogeneousAreaId: "tile", material: "" };

  const changes = getAreaChanges({ values, area, areas: [area], samples, inspectionNumber });

  expect(changes).toEqual({
    homogeneousAreaId: "mastic",
    material: "Black mastic",
    sampleCode: expectedCode,
  });
});

test.each([
  ["keeps a typed material in another area", "Mastic, north end", "mastic", "Mastic, north end"],
  ["keeps a typed material in the same area", "Cracked tile", "tile", "Cracked tile"],
  ["replaces the material that an area suggested", "Floor tile", "mastic", "Black mastic"],
  ["fills a blank material", " ", "mastic", "Black mastic"],
])("getAreaChanges %s", (_, material, areaId, expectedMaterial) => {
  const areas = [
    buildHomogeneousArea({ id: "tile", description: "Floor tile" }),
    buildHomogeneousArea({ id: "mastic", description: "Black mastic" }),
  ];
  const area = areas.find(({ id }) => id === areaId);
  const values = { sampleCode: "01A", homogeneousAreaId: "tile", material };

  const changes = getAreaChanges({ values, area, areas, samples: [], inspectionNumber });

  expect(changes.material).toBe(expectedMaterial);
});

test.each([
  ["replaces an inherited material in another area", "new", "mastic", "Black mastic"],
  ["keeps an inherited material in the same area", "new", "tile", "Gray tile"],
  ["keeps the material of a stored sample", "stored", "mastic", "Gray tile"],
])("getAreaChanges %s", (_, sampleId, areaId, expectedMaterial) => {
  const storedSample = buildBulkSample({
    id: "stored",
    homogeneousAreaId: "tile",
    material: "Gray tile",
  });
  const area = buildHomogeneousArea({ id: areaId, description: "Black mastic" });
  const values = { ...storedSample, id: sampleId };

  const changes = getAreaChanges({
    values,
    area,
    areas: [area],
    samples: [storedSample],
    inspectionNumber,
  });

  expect(changes.material).toBe(expectedMaterial);
});
