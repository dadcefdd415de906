import { buildReportHtml } from "../../exports/report/buildReportHtml";
import { getDocumentText } from "../support/exportContext";
import {
  buildAsbestosRecord,
  buildLeadRecord,
  buildMoldRecord,
  buildPcmRecord,
} from "../support/inspectionRecords";
import { FLOOR_WIPE } from "../support/resultFixtures";

const XRF_READINGS = [{ leadLoading: 0.9 }, { leadLoading: 1 }, { leadLoading: 4.2 }];

function getSummaryText(record) {
  const text = getDocumentText(buildReportHtml({ record, imagesByPhotoId: new Map(), now: 0 }));
  return text.slice(text.indexOf("Summary"), text.indexOf("Field observations"));
}

test.each([
  "Room 101, floor (270108-A301-01): 4.9 µg/ft². Action level 5 µg/ft²: detected, below level. Any reportable lead",
  "Room 103, trough (270108-A301-03): 100 µg/ft². Action level 100 µg/ft²: at or above.",
  "Room 104, floor (270108-A301-04): <10 µg/ft². Action level 5 µg/ft²: indeterminate.",
])("a lead clearance lists %j", (expectedText) => {
  expect(getSummaryText(buildLeadRecord())).toContain(expectedText);
});

test("a location that ends with its surface does not repeat it", () => {
  const typedResults = [[{ ...FLOOR_WIPE, locationDesc: "Kitchen Floor" }, "12"]];

  expect(getSummaryText(buildLeadRecord({ typedResults }))).toContain("Kitchen Floor (270108");
});

test.each([
  "Ceiling texture (HA-01): asbestos-containing.",
  "Joint compound (HA-03): trace, 1% or less. Trace is a detection.",
  "Pipe insulation (HA-05): assumed asbestos-containing.",
])("an asbestos survey lists %j", (expectedText) => {
  expect(getSummaryText(buildAsbestosRecord())).toContain(expectedText);
});

test("lists a spore trap that was not analyzed", () => {
  expect(getSummaryText(buildMoldRecord())).toContain(
    "Room 102 (270108-A301-02): Not analyzed (overloaded).",
  );
});

test("reports that the visual check failed although no sample exceeds", () => {
  const record = buildPcmRecord();
  record.inspection.answers.visualCheckPassed = false;

  expect(getSummaryText(record)).toMatch(/No sample exceeds.*The visual check did not pass\./);
});

test("counts the XRF readings of 1.0 mg/cm² or more", () => {
  const record = buildLeadRecord({ answers: { xrfUsed: true, xrfReadings: XRF_READINGS } });

  expect(getSummaryText(record)).toContain("2 of 3 XRF readings showed lead-based paint");
});

test("ignores hidden XRF readings", () => {
  const record = buildLeadRecord({ answers: { xrfUsed: false, xrfReadings: XRF_READINGS } });

  expect(getSummaryText(record)).not.toContain("XRF");
});

test("counts the field blanks", () => {
  expect(getSummaryText(buildPcmRecord())).toContain("6 samples, including 1 field blank.");
});
