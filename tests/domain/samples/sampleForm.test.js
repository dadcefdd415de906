import {
  buildSampleValues,
  parseSampleValues,
  validateSampleValues,
} from "../../../domain/samples/sampleForm";
import { buildAirSample, buildBulkSample, buildWipeSample } from "../../support/factories/samples";

function buildValues(sample, overrides) {
  return { ...buildSampleValues(sample, "."), ...overrides };
}

describe.each([".", ","])("with decimal separator %j", (decimalSeparator) => {
  test.each([
    buildAirSample({ flowLpm: 2.125, volumeL: 21.25, targetVolumeL: 1200 }),
    buildBulkSample({ homogeneousAreaId: "area-1", notes: "Two layers" }),
    buildWipeSample({ length: 24.125, width: 4, dimensionUnit: "cm", areaCm2: 96.5 }),
  ])("an unedited $type sample round-trips through the form", (sample) => {
    const values = buildSampleValues(sample, decimalSeparator);

    expect(sample).toMatchObject(parseSampleValues(values, decimalSeparator));
  });
});

test("editing the notes keeps the instants and volume of a run across daylight saving", () => {
  // 01:55:07 EST to 03:05:07 EDT in New York
  const times = { startAt: "2026-03-08T06:55:07.250Z", stopAt: "2026-03-08T07:05:07.250Z" };
  const values = buildValues(buildAirSample({ flowLpm: 15, ...times }), { notes: "Door open" });

  expect(parseSampleValues(values, ".")).toMatchObject({ ...times, volumeL: 150 });
});

test("a field blank stores no flow, times or volume", () => {
  const values = buildValues(buildAirSample(), { purpose: "field_blank" });

  const sample = parseSampleValues(values, ".");

  expect(sample).toMatchObject({ flowLpm: null, startAt: null, stopAt: null, volumeL: null });
});

test("changing a wipe to soil drops its area and its wipe surface", () => {
  const sample = parseSampleValues(buildValues(buildWipeSample(), { type: "soil" }), ".");

  expect(sample).toMatchObject({ length: null, width: null, areaCm2: null, surfaceType: null });
});

test("stores fractional dimensions as numbers", () => {
  const values = buildValues(buildWipeSample(), { length: "24 1/8", width: "3 1/4" });

  expect(parseSampleValues(values, ".")).toMatchObject({ length: 24.125, width: 3.25 });
});

test.each(["flowLpm", "postCalibrationFlowLpm", "targetVolumeL"])(
  "reports text that is not a number in %s",
  (field) => {
    const values = buildValues(buildAirSample(), { [field]: "15abc" });

    expect(Object.keys(validateSampleValues(values, { decimalSeparator: "." }))).toEqual([field]);
  },
);

test("ignores invalid text in a field that the type hides", () => {
  const values = buildValues(buildBulkSample(), { flowLpm: "15abc" });

  expect(validateSampleValues(values, { decimalSeparator: "." })).toEqual({});
});
