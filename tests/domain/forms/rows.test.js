import { getFieldStates } from "../../../domain/forms/fieldStates";
import { buildNextRow, searchAnswerRows, summarizeRow } from "../../../domain/forms/rows";
import { findTemplate } from "../../../domain/forms/templates";
import { buildXrfAnswers } from "../../support/factories/answers";

const XRF_READING = {
  rowId: "reading-1",
  room: "Kitchen",
  side: "Side B",
  component: "Window sill",
  substrate: "Wood",
  leadLoading: 4.2,
};

function evaluateSection(specialty, sectionKey, answers) {
  const { field, rows } = getFieldStates(findTemplate([], specialty, 1), answers).get(sectionKey);
  return { section: field, rows };
}

test("the next XRF reading carries over room, side and substrate, but no measurement", () => {
  const { section } = evaluateSection("lead", "xrfReadings", buildXrfAnswers(0));

  expect(buildNextRow(section, XRF_READING, "reading-2")).toEqual({
    rowId: "reading-2",
    room: "Kitchen",
    side: "Side B",
    substrate: "Wood",
  });
});

test("summarizes an XRF reading by its location and loading", () => {
  const { section, rows } = evaluateSection("lead", "xrfReadings", {
    xrfUsed: true,
    xrfReadings: [XRF_READING],
  });

  expect(summarizeRow(section, rows[0])).toEqual({
    title: "Kitchen",
    reading: "4.2 mg/cm²",
    details: "Side B · Window sill · Wood",
  });
});

test("labels a detail whose unit another field shares", () => {
  const readings = [{ location: "Lobby", temperature: 72, humidity: 40, co2: 650, co: 0 }];
  const { section, rows } = evaluateSection("indoor_air", "readings", { readings });

  expect(summarizeRow(section, rows[0]).details).toBe("72 °F · 40% · CO 0 ppm");
});

test("labels a detail whose label is short", () => {
  const readings = [{ location: "Lobby", co2: 650, tvoc: 180 }];
  const { section, rows } = evaluateSection("indoor_air", "readings", { readings });

  expect(summarizeRow(section, rows[0]).details).toBe("TVOC 180 ppb");
});

test("titles a row with no text by its number", () => {
  const { section, rows } = evaluateSection("mold", "moistureReadings", {
    moistureReadings: [{ moisture: 18 }],
  });

  expect(summarizeRow(section, rows[0]).title).toBe("Reading 1");
});

test("finds one of 200 rows by words from different fields", () => {
  const { rows } = evaluateSection("lead", "xrfReadings", buildXrfAnswers(200));

  expect(searchAnswerRows(rows, "wall 257").map(({ number }) => number)).toEqual([157]);
});

test("labels a reading whose unit another field shares", () => {
  const readings = [{ location: "Lobby", temperature: 72, humidity: 40, co2: 650 }];
  const { section, rows } = evaluateSection("indoor_air", "readings", { readings });

  expect(summarizeRow(section, rows[0]).reading).toBe("CO₂ 650 ppm");
});
