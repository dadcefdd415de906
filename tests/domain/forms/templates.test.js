import { describeAnswers } from "../../../domain/forms/describeAnswers";
import { findTemplate, getLatestTemplate } from "../../../domain/forms/templates";
import { validateTemplate } from "../../../domain/forms/validateTemplate";
import { SPECIALTIES } from "../../../domain/specialties";
import { evaluateForm } from "../../support/evaluateForm";
import { buildAnswers, buildXrfAnswers } from "../../support/factories/answers";

function evaluateAnswers(specialty, overrides) {
  return evaluateForm(findTemplate([], specialty, 1), buildAnswers(specialty, overrides));
}

function describeSection(specialty, title, overrides) {
  const sections = describeAnswers(
    findTemplate([], specialty, 1),
    buildAnswers(specialty, overrides),
  );
  return sections.find((section) => section.title === title);
}

describe.each(SPECIALTIES)("the built-in %s template", (specialty) => {
  test("is valid", () => {
    expect(validateTemplate(findTemplate([], specialty, 1))).toEqual([]);
  });

  test("requires exactly the answers of the factory when empty", () => {
    const { errors } = evaluateForm(findTemplate([], specialty, 1), {});

    expect(Object.keys(errors)).toEqual(Object.keys(buildAnswers(specialty)));
  });

  test("has no error with its required answers", () => {
    expect(evaluateAnswers(specialty).errors).toEqual({});
  });
});

test.each([
  ["indoor_air", { ventilationMeasured: true }, ["returnCo2", "supplyCo2"]],
  ["mold", { visibleGrowth: true }, ["areaAffected", "growthLocations"]],
  ["mold", { waterIntrusion: true }, ["waterSource"]],
  ["mold", { assessmentType: "Post-remediation" }, ["containmentIntact", "cleanAndDry"]],
  ["lead", { activity: "Hazard screen" }, ["childUnderSix", "deterioratedPaint", "bareSoil"]],
  ["lead", { xrfUsed: true }, ["xrfSerialNumber", "calibrationBefore", "calibrationAfter"]],
  ["lead", { activity: "Clearance" }, ["visualCheckPassed", "minutesSinceCleanup"]],
  ["asbestos", { inaccessibleAreas: true }, ["inaccessibleAreaList"]],
  [
    "asbestos",
    { surveyType: "Clearance" },
    ["visualCheckPassed", "aggressiveSampling", "clearanceMethod"],
  ],
  ["other", { assessmentType: "Water" }, ["drawType"]],
])("%s with %j also requires %j", (specialty, overrides, expectedKeys) => {
  expect(Object.keys(evaluateAnswers(specialty, overrides).errors)).toEqual(expectedKeys);
});

test("a lead clearance accepts 60 minutes since cleanup and rejects 59", () => {
  const clearance = { activity: "Clearance", visualCheckPassed: true };

  expect(evaluateAnswers("lead", { ...clearance, minutesSinceCleanup: 60 }).errors).toEqual({});
  expect(evaluateAnswers("lead", { ...clearance, minutesSinceCleanup: 59 }).errors).toEqual({
    minutesSinceCleanup: "Must be 60 min or more",
  });
});

describe("calculations", () => {
  const ventilation = { outdoorCo2: 420, ventilationMeasured: true, supplyCo2: 780 };
  const exposure = { assessmentType: "Worker exposure", concentration1: 150, duration1: 2 };

  test("75 °F and 60% give a dew point of 60.18 °F", () => {
    const { calculatedValues } = evaluateAnswers("mold", { temperature: 75, humidity: 60 });

    expect(calculatedValues.dewPoint).toBeCloseTo(60.18, 2);
  });

  test("900, 780 and 420 ppm give 25% outdoor air", () => {
    const { calculatedValues } = evaluateAnswers("indoor_air", { ...ventilation, returnCo2: 900 });

    expect(calculatedValues.outdoorAirPercent).toBe(25);
  });

  test("return CO₂ equal to outdoor CO₂ is a division by zero", () => {
    const evaluation = evaluateAnswers("indoor_air", { ...ventilation, returnCo2: 420 });

    expect(evaluation.calculatedValues.outdoorAirPercent).toBeNull();
    expect(evaluation.errors.outdoorAirPercent).toMatch(/divide by zero/);
  });

  test("calibration checks of 1.0 and 1.1 mg/cm² give a drift of 0.1", () => {
    expect(evaluateAnswers("lead", buildXrfAnswers(0)).calculatedValues.calibrationDrift).toBe(0.1);
  });

  test.each([
    [{ concentration2: 75, duration2: 2, concentration3: 50, duration3: 4 }, 81.25],
    [{ concentration2: 75, duration2: 2 }, 56.25],
    [{}, 37.5],
    [{ concentration2: 75 }, null],
  ])("150 for 2 h with %j gives an 8-hour TWA of %p", (laterPeriods, expected) => {
    const { calculatedValues } = evaluateAnswers("other", { ...exposure, ...laterPeriods });

    expect(calculatedValues.timeWeightedAverage).toBe(expected);
  });

  test("the described TWA notes that unsampled time counts as zero", () => {
    const { items } = describeSection("other", "Worker exposure", exposure);

    expect(items.at(-1)).toMatchObject({
      text: "37.5",
      note: "Unsampled time counts as zero exposure",
    });
  });

  test("a room reading has its dew point and its CO₂ above outdoors", () => {
    const readings = [{ location: "Room 104", temperature: 75, humidity: 60, co2: 1250 }];

    const { table } = describeSection("indoor_air", "Room readings", { outdoorCo2: 420, readings });

    expect(table).toEqual({
      columns: ["Location", "Temperature", "Humidity", "Dew point", "CO₂", "CO₂ above outdoors"],
      rows: [["Room 104", "75 °F", "60%", "60.2 °F", "1,250 ppm", "830 ppm"]],
    });
  });

  test("a 65 °F surface is 4.8 °F above a dew point of 60.18 °F", () => {
    const moistureReadings = [{ surfaceTemperature: 65 }, { location: "Hall" }];

    const { table } = describeSection("mold", "Moisture readings", { moistureReadings });

    expect(table.rows).toEqual([
      ["—", "65 °F", "4.8 °F"],
      ["Hall", "—", "—"],
    ]);
  });
});

describe("describeAnswers", () => {
  test("omits a hidden answer", () => {
    const { items } = describeSection("mold", "Growth", { visibleGrowth: false, areaAffected: 12 });

    expect(items).toMatchObject([{ label: "Visible growth?", text: "No" }]);
  });

  test("omits the rows of a hidden repeating section", () => {
    const answers = { ...buildXrfAnswers(2), xrfUsed: false };

    expect(describeSection("lead", "XRF readings", answers)).toBeUndefined();
  });

  test("does not group the digits of a year", () => {
    const { items } = describeSection("asbestos", "Building", { yearBuilt: 1962, floorArea: 6200 });

    expect(items.map(({ text }) => text)).toEqual(["Industrial", "1962", "6,200 ft²"]);
  });
});

describe("versions", () => {
  const publishedTemplates = [
    { specialty: "mold", version: 3 },
    { specialty: "mold", version: 2 },
    { specialty: "lead", version: 4 },
  ];

  test("the latest template has the highest version of its specialty", () => {
    expect(getLatestTemplate(publishedTemplates, "mold").version).toBe(3);
  });

  test("a version that is not downloaded is null", () => {
    expect(findTemplate(publishedTemplates, "mold", 4)).toBeNull();
  });
});
