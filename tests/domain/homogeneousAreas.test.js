import {
  buildAreaValues,
  parseAreaValues,
  validateAreaValues,
} from "../../domain/homogeneousAreaForm";
import {
  formatAreaQuantity,
  formatSamplingProgress,
  getMinimumSampleCount,
  getSamplingProgress,
  suggestAreaCode,
  validateHomogeneousArea,
} from "../../domain/homogeneousAreas";
import { buildBulkSample, buildHomogeneousArea } from "../support/factories/samples";

describe("getMinimumSampleCount", () => {
  test.each([
    ["surfacing", 1000, true, 3],
    ["surfacing", 1001, true, 5],
    ["surfacing", 5000, true, 5],
    ["surfacing", 5001, true, 7],
    ["surfacing", 6200, false, 2],
    ["thermal", 6200, true, 3],
    ["thermal", 40, false, 3],
    ["thermal_patch", 5.9, true, 1],
    ["thermal_patch", 6, true, 3],
    ["miscellaneous", 6200, true, 2],
  ])("%s of %d ft², friable %s, needs %d", (materialClass, quantity, isFriable, expectedCount) => {
    const area = { materialClass, quantity, isFriable, isAssumed: false };

    expect(getMinimumSampleCount(area)).toBe(expectedCount);
  });

  test("an assumed material needs no sample", () => {
    expect(getMinimumSampleCount(buildHomogeneousArea({ isAssumed: true }))).toBe(0);
  });
});

test("sampling progress above the minimum shows only the count", () => {
  const progress = { area: buildHomogeneousArea(), sampleCount: 4, minimumCount: 3 };

  expect(formatSamplingProgress(progress)).toBe("4 samples");
});

test("sampling progress counts the area's own samples and no duplicate", () => {
  const area = buildHomogeneousArea({ id: "ceiling", quantity: 2400 });
  const samples = [
    buildBulkSample({ homogeneousAreaId: "ceiling" }),
    buildBulkSample({ homogeneousAreaId: "ceiling" }),
    buildBulkSample({ homogeneousAreaId: "ceiling", purpose: "duplicate" }),
    buildBulkSample({ homogeneousAreaId: "floor" }),
  ];

  const [progress] = getSamplingProgress([area], samples);

  expect(formatSamplingProgress(progress)).toBe("2 of 5 samples");
});

test.each([
  [6200, "square_feet", "6,200 ft²"],
  [40, "linear_feet", "40 linear ft"],
  [null, "each", null],
])("formatAreaQuantity formats %j %s as %j", (quantity, quantityUnit, expectedText) => {
  expect(formatAreaQuantity({ quantity, quantityUnit })).toBe(expectedText);
});

test.each([
  [[], "HA-01"],
  [["HA-01", "M9"], "M10"],
])("suggestAreaCode follows %j with %s", (codes, expectedCode) => {
  const areas = codes.map((code, createdAt) => buildHomogeneousArea({ code, createdAt }));

  expect(suggestAreaCode(areas)).toBe(expectedCode);
});

describe("validateHomogeneousArea", () => {
  test.each([
    { materialClass: "miscellaneous", quantity: null, condition: null, locations: null },
    { isAssumed: true, quantity: null },
    { materialClass: "thermal_patch", quantity: 5.9 },
    { quantity: 10_000_000 },
  ])("accepts %j", (overrides) => {
    expect(validateHomogeneousArea(buildHomogeneousArea(overrides))).toEqual({});
  });

  test.each([
    [{ description: " " }, { description: "Describe the material" }],
    [{ materialClass: null }, { materialClass: "Choose a class" }],
    [{ isFriable: null }, { isFriable: "Choose Yes or No" }],
    [{ quantity: null }, { quantity: "Enter the quantity. It sets the number of samples." }],
    [{ quantity: 0 }, { quantity: "Enter a number above 0" }],
    [{ quantity: 10_000_001 }, { quantity: "Enter 10,000,000 or less" }],
    [{ quantityUnit: "each" }, { quantityUnit: "Measure friable surfacing in ft²" }],
    [
      { materialClass: "thermal_patch", quantity: 6 },
      { quantity: "A patch is under 6 ft. Choose Thermal insulation for more." },
    ],
  ])("rejects %j", (overrides, expectedErrors) => {
    expect(validateHomogeneousArea(buildHomogeneousArea(overrides))).toEqual(expectedErrors);
  });

  test("rejects the code of another area", () => {
    const areas = [buildHomogeneousArea({ id: "stored", code: "HA-01" })];

    const errors = validateHomogeneousArea(buildHomogeneousArea({ code: "ha-01" }), areas);

    expect(errors).toEqual({ code: "Another area has this code" });
  });
});

describe("form values", () => {
  const values = buildAreaValues(buildHomogeneousArea(), ".");

  test('"6,200" ft² of friable surfacing needs 7 samples', () => {
    expect(getMinimumSampleCount(parseAreaValues({ ...values, quantity: "6,200" }, "."))).toBe(7);
  });

  test("reports an optional quantity that is not a number", () => {
    const invalidValues = { ...values, isFriable: false, quantity: "about 40" };

    const errors = validateAreaValues(invalidValues, { decimalSeparator: ".", areas: [] });

    expect(Object.keys(errors)).toEqual(["quantity"]);
  });
});
