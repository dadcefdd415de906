import times from "lodash/times";

import { getSamplingWarnings } from "../../../domain/samples/warnings";
import {
  buildAirSample,
  buildBulkSample,
  buildFieldBlank,
  buildHomogeneousArea,
  buildWipeSample,
} from "../../support/factories/samples";

const TWO_BLANKS = [buildFieldBlank(), buildFieldBlank()];

function getMessages(specialty, samples, options) {
  return getSamplingWarnings({ specialty, samples, ...options }).map(({ message }) => message);
}

test.each(["indoor_air", "mold", "lead", "asbestos"])(
  "%s without samples has no warning",
  (specialty) => {
    expect(getMessages(specialty, [])).toEqual([]);
  },
);

describe("asbestos air", () => {
  test.each([
    [5, 1, ["Asbestos air samples need 2 field blanks. You have 1."]],
    [20, 2, []],
    [21, 2, ["Asbestos air samples need 3 field blanks. You have 2."]],
  ])("%d samples with %d blanks give %j", (sampleCount, blankCount, expectedMessages) => {
    const samples = [
      ...times(sampleCount, () => buildAirSample({ purpose: "personal" })),
      ...times(blankCount, () => buildFieldBlank()),
    ];

    expect(getMessages("asbestos", samples)).toEqual(expectedMessages);
  });

  test.each([
    [269, ["PCM clearance needs at least 270 L of air. Too low: C1."]],
    [270, []],
  ])("a clearance volume of %d L gives %j", (volumeL, expectedMessages) => {
    const sample = buildAirSample({ sampleCode: "C1", purpose: "clearance", volumeL });

    expect(getMessages("asbestos", [sample, ...TWO_BLANKS])).toEqual(expectedMessages);
  });

  test.each([
    ["clearance", ["PCM clearance needs at least 270 L of air. Too low: D1."]],
    ["personal", []],
  ])("a 200 L duplicate among %s samples gives %j", (purpose, expectedMessages) => {
    const sample = buildAirSample({ purpose, volumeL: 1200 });
    const duplicate = buildAirSample({ sampleCode: "D1", purpose: "duplicate", volumeL: 200 });

    expect(getMessages("asbestos", [sample, duplicate, ...TWO_BLANKS])).toEqual(expectedMessages);
  });

  test("warns that routine samples are not evaluated as a clearance", () => {
    expect(getMessages("asbestos", [buildAirSample(), ...TWO_BLANKS])).toEqual([
      "Routine air samples aren't compared with a limit. For a clearance, set their purpose to Clearance.",
    ]);
  });

  test("warns when bulk samples ship with cassettes", () => {
    const cassette = buildAirSample({ purpose: "personal" });

    const messages = getMessages("asbestos", [cassette, buildBulkSample(), ...TWO_BLANKS]);

    expect(messages).toEqual(["Ship asbestos bulk samples apart from air cassettes."]);
  });
});

describe("lead wipes", () => {
  test("warns when the only blank is an air cassette", () => {
    const messages = getMessages("lead", [buildWipeSample(), buildFieldBlank({ type: "air" })]);

    expect(messages).toEqual(["No field blank yet. Lead wipes usually ship with one."]);
  });

  test("accepts one wipe blank", () => {
    const samples = [buildWipeSample(), buildFieldBlank({ type: "dust-wipe" })];

    expect(getMessages("lead", samples)).toEqual([]);
  });
});

describe("spore traps", () => {
  test("warns for mold air samples without an outdoor reference", () => {
    expect(getMessages("mold", [buildAirSample()])).toEqual(["No outdoor reference sample yet."]);
  });

  test("accepts one outdoor reference", () => {
    const samples = [buildAirSample(), buildAirSample({ purpose: "outdoor_reference" })];

    expect(getMessages("mold", samples)).toEqual([]);
  });

  test("warns when the outdoor reference is not in this shipment", () => {
    const inspectionSamples = [buildAirSample({ purpose: "outdoor_reference" })];

    const messages = getMessages("mold", [buildAirSample()], { inspectionSamples });

    expect(messages).toEqual(["The outdoor reference sample isn't shipping with these samples."]);
  });

  test("warns in another specialty when hasSporeTraps is set", () => {
    const messages = getMessages("indoor_air", [buildAirSample()], { hasSporeTraps: true });

    expect(messages).toEqual(["No outdoor reference sample yet."]);
  });
});

describe("homogeneous areas", () => {
  const area = buildHomogeneousArea({ code: "HA-01", materialClass: "thermal" });
  const sample = buildBulkSample({ homogeneousAreaId: area.id });

  test("names the one area that has too few samples", () => {
    const messages = getMessages("asbestos", [sample], { homogeneousAreas: [area] });

    expect(messages).toEqual(["HA-01 needs 3 samples and has 1."]);
  });

  test("combines five incomplete areas in one warning", () => {
    const homogeneousAreas = times(5, (index) => buildHomogeneousArea({ code: `H${index + 1}` }));

    const messages = getMessages("asbestos", [], { homogeneousAreas });

    expect(messages).toEqual(["5 areas have too few samples: H1, H2, H3 and 2 more."]);
  });

  test("counts samples that are not in this shipment", () => {
    const options = { homogeneousAreas: [area], inspectionSamples: [sample, sample, sample] };

    expect(getMessages("asbestos", [sample], options)).toEqual([]);
  });
});

test.each([
  [2.1, []],
  [2.11, ["Flow drifted more than 5% on P1."]],
  [1.89, ["Flow drifted more than 5% on P1."]],
])(
  "a post-calibration flow of %d after 2 L/min gives %j",
  (postCalibrationFlowLpm, expectedMessages) => {
    const sample = buildAirSample({ sampleCode: "P1", flowLpm: 2, postCalibrationFlowLpm });

    expect(getMessages("other", [sample])).toEqual(expectedMessages);
  },
);
