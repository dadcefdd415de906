import { getUsedSampleCodes, validateSample } from "../../../domain/samples/validateSample";
import {
  buildAirSample,
  buildBulkSample,
  buildFieldBlank,
  buildRunningSample,
  buildWipeSample,
} from "../../support/factories/samples";

const FLOW_MESSAGE = "Flow rate must be between 0.1 and 30 L/min";

test.each([
  ["a running pump", buildRunningSample()],
  ["an air blank without location, flow or times", buildFieldBlank()],
  ["a wipe blank without area or surface", buildFieldBlank({ type: "dust-wipe" })],
  ["a swab without dimensions", buildBulkSample({ type: "swab" })],
  ["a flow of 0.1 L/min", buildAirSample({ flowLpm: 0.1 })],
  ["a flow of 30 L/min", buildAirSample({ flowLpm: 30 })],
  ["a target volume of 100,000 L", buildAirSample({ targetVolumeL: 100_000 })],
  ["a length of 1,000", buildWipeSample({ length: 1000 })],
])("accepts %s", (_, sample) => {
  expect(validateSample(sample)).toEqual({});
});

test.each([
  ["flowLpm", null, "Enter the flow rate"],
  ["flowLpm", 0, FLOW_MESSAGE],
  ["flowLpm", 0.09, FLOW_MESSAGE],
  ["flowLpm", 30.01, FLOW_MESSAGE],
  ["postCalibrationFlowLpm", 31, FLOW_MESSAGE],
  ["startAt", null, "Set the start time"],
  ["targetVolumeL", 0, "Enter a number above 0"],
  ["targetVolumeL", 100_001, "Enter 100,000 or less"],
  ["sampleCode", " ", "Enter a sample ID"],
  ["locationDesc", null, "Enter the location"],
  ["type", "constructor", "Choose a type"],
  ["purpose", "__proto__", "Choose a purpose"],
])("rejects an air sample whose %s is %j", (field, value, message) => {
  expect(validateSample(buildAirSample({ [field]: value }))).toEqual({ [field]: message });
});

test.each(["2027-01-08T10:00:00Z", "2027-01-08T10:10:00Z"])(
  "rejects stopAt %s for a start at 10:10",
  (stopAt) => {
    const sample = buildAirSample({ startAt: "2027-01-08T10:10:00Z", stopAt });

    expect(validateSample(sample)).toEqual({ stopAt: "Stop time must be after the start time" });
  },
);

test.each([
  ["length", null, "Enter the length"],
  ["length", 1000.5, "Enter 1,000 or less"],
  ["width", -3, "Enter a number above 0"],
  ["surfaceType", null, "Choose the surface"],
  ["surfaceType", "yard", "Choose the surface"],
])("rejects a wipe whose %s is %j", (field, value, message) => {
  expect(validateSample(buildWipeSample({ [field]: value }))).toEqual({ [field]: message });
});

test("rejects a swab with a length and no width", () => {
  const sample = buildBulkSample({ type: "swab", length: 5, dimensionUnit: "cm" });

  expect(validateSample(sample)).toEqual({ width: "Enter the width" });
});

describe.each([
  ["sampleCode", 200, "Use at most 200 characters"],
  ["locationDesc", 200, "Use at most 200 characters"],
  ["material", 200, "Use at most 200 characters"],
  ["cassetteSerialNumber", 200, "Use at most 200 characters"],
  ["notes", 5000, "Use at most 5,000 characters"],
])("%s", (field, maxLength, message) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(validateSample(buildAirSample({ [field]: "x".repeat(maxLength) }))).toEqual({});
  });

  test(`rejects ${maxLength + 1} characters`, () => {
    const sample = buildAirSample({ [field]: "x".repeat(maxLength + 1) });

    expect(validateSample(sample)).toEqual({ [field]: message });
  });
});

describe("code uniqueness", () => {
  const storedSample = buildBulkSample({ id: "stored", sampleCode: "01A" });

  test("rejects another sample's code in different letter case", () => {
    const sample = buildBulkSample({ id: "new", sampleCode: "01a" });

    const errors = validateSample(sample, getUsedSampleCodes([storedSample], sample.id));

    expect(errors).toEqual({ sampleCode: "Another sample in this inspection has this ID" });
  });

  test("accepts the sample's own code", () => {
    expect(validateSample(storedSample, getUsedSampleCodes([storedSample], "stored"))).toEqual({});
  });
});
