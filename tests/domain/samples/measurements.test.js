import { removeFloatingPointError } from "../../../domain/numbers";
import {
  calculateArea,
  calculateFlowDrift,
  calculatePcmDetectionLimit,
  calculateTargetTime,
  calculateVolume,
  convertToSquareFeet,
  formatSampleQuantity,
  isPumpRunning,
} from "../../../domain/samples/measurements";
import {
  buildAirSample,
  buildBulkSample,
  buildFieldBlank,
  buildRunningSample,
  buildWipeSample,
} from "../../support/factories/samples";

describe("calculateVolume", () => {
  test.each([
    ["ten minutes", 15, "2027-01-08T10:00:00Z", "2027-01-08T10:10:00Z", 150],
    ["midnight", 2, "2027-01-08T22:00:00-05:00", "2027-01-09T06:00:00-05:00", 960],
    [
      "the start of daylight saving",
      15,
      "2026-03-08T01:55:00-05:00",
      "2026-03-08T03:05:00-04:00",
      150,
    ],
    [
      "the end of daylight saving",
      15,
      "2026-11-01T01:55:00-04:00",
      "2026-11-01T01:05:00-05:00",
      150,
    ],
    ["a partial minute", 15, "2027-01-08T10:00:00Z", "2027-01-08T10:03:12Z", 48],
  ])("multiplies flow by elapsed time across %s", (_, flowLpm, startAt, stopAt, expectedVolume) => {
    expect(calculateVolume(buildAirSample({ flowLpm, startAt, stopAt }))).toBe(expectedVolume);
  });

  test("uses the mean of 10.2 and 9.8 L/min for 120 minutes", () => {
    const sample = buildAirSample({
      flowLpm: 10.2,
      postCalibrationFlowLpm: 9.8,
      startAt: "2027-01-08T10:00:00Z",
      stopAt: "2027-01-08T12:00:00Z",
    });

    expect(calculateVolume(sample)).toBe(1200);
  });

  test.each([
    { stopAt: null },
    { startAt: "2027-01-08T10:00:00Z", stopAt: "2027-01-08T10:00:00Z" },
    { flowLpm: null },
    { flowLpm: 31 },
    { postCalibrationFlowLpm: 0 },
  ])("returns null for %j", (overrides) => {
    expect(calculateVolume(buildAirSample(overrides))).toBeNull();
  });
});

describe("calculateFlowDrift", () => {
  test("returns 3.92% for 10.2 and 9.8 L/min", () => {
    expect(calculateFlowDrift({ flowLpm: 10.2, postCalibrationFlowLpm: 9.8 })).toBeCloseTo(3.92, 2);
  });

  test("returns exactly 5% for 2 and 2.1 L/min", () => {
    expect(calculateFlowDrift({ flowLpm: 2, postCalibrationFlowLpm: 2.1 })).toBe(5);
  });

  test("returns null without a post-calibration flow", () => {
    expect(calculateFlowDrift({ flowLpm: 2, postCalibrationFlowLpm: null })).toBeNull();
  });
});

describe("calculateArea", () => {
  test("converts 12 × 12 in to 929.0304 cm² and 1 ft²", () => {
    const areaCm2 = calculateArea({ length: 12, width: 12, dimensionUnit: "in" });

    expect([areaCm2, convertToSquareFeet(areaCm2)]).toEqual([929.0304, 1]);
  });

  test("converts 24 1/8 × 3 1/4 in to 0.544 ft²", () => {
    const areaCm2 = calculateArea({ length: 24.125, width: 3.25, dimensionUnit: "in" });

    expect(convertToSquareFeet(areaCm2)).toBeCloseTo(0.544, 3);
  });

  test("keeps the precision that makes 20 µg on 3 × 24 in exactly 40 µg/ft²", () => {
    const areaCm2 = calculateArea({ length: 24, width: 3, dimensionUnit: "in" });

    expect(removeFloatingPointError(20 / convertToSquareFeet(areaCm2))).toBe(40);
  });

  test("multiplies centimeters without conversion", () => {
    expect(calculateArea({ length: 10, width: 10, dimensionUnit: "cm" })).toBe(100);
  });

  test("returns null for two negative dimensions", () => {
    expect(calculateArea({ length: -10, width: -10, dimensionUnit: "cm" })).toBeNull();
  });
});

test("the PCM detection limit for 1,200 L is 0.0022 f/cc", () => {
  expect(calculatePcmDetectionLimit(1200)).toBeCloseTo(0.0022, 4);
});

describe("calculateTargetTime", () => {
  test("returns two hours after the start for 1,200 L at 10 L/min", () => {
    const sample = buildRunningSample({
      flowLpm: 10,
      targetVolumeL: 1200,
      startAt: "2027-01-08T10:00:00Z",
    });

    expect(calculateTargetTime(sample)).toBe(Date.parse("2027-01-08T12:00:00Z"));
  });

  test("returns null for a stopped pump", () => {
    expect(calculateTargetTime(buildAirSample({ targetVolumeL: 1200 }))).toBeNull();
  });
});

test("only an air sample with a start and no stop is running", () => {
  const samples = [buildRunningSample(), buildAirSample(), buildFieldBlank(), buildBulkSample()];

  expect(samples.map(isPumpRunning)).toEqual([true, false, false, false]);
});

test.each([
  ["1,200 L", buildAirSample({ volumeL: 1200 })],
  ["1 ft²", buildWipeSample({ areaCm2: 929.0304 })],
  ["25 cm²", buildWipeSample({ type: "swab", areaCm2: 25 })],
  [null, buildFieldBlank()],
])("formatSampleQuantity returns %j", (expectedText, sample) => {
  expect(formatSampleQuantity(sample)).toBe(expectedText);
});
