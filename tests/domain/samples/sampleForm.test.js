import { execFileSync } from "node:child_process";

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

// Jest cannot change the time zone of its own process.
function saveInTimeZone(sample, timeZone) {
  const script = `
    const { buildSampleValues, parseSampleValues } = require("./domain/samples/sampleForm");
    const values = buildSampleValues(${JSON.stringify(sample)}, ".");
    process.stdout.write(JSON.stringify(parseSampleValues(values, ".")));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: "utf8" };
  return JSON.parse(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], options),
  );
}

test("a New York run from 01:55 to 03:05 on 2026-03-08 stays 150 L when saved in Tokyo", () => {
  const times = { startAt: "2026-03-08T06:55:00.000Z", stopAt: "2026-03-08T07:05:00.000Z" };

  const savedSample = saveInTimeZone(buildAirSample({ flowLpm: 15, ...times }), "Asia/Tokyo");

  expect(savedSample).toMatchObject({ ...times, volumeL: 150 });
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
