import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import {
  AREA_CONDITION_LABELS,
  MATERIAL_CLASS_LABELS,
  QUANTITY_UNIT_LABELS,
} from "../../domain/homogeneousAreas";
import { INSPECTION_STATUS_LABELS } from "../../domain/inspections";
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH, MAX_TEMPLATE_FIELDS } from "../../domain/limits";
import { MAX_FLOW_LPM, MIN_FLOW_LPM } from "../../domain/samples/measurements";
import {
  DIMENSION_UNIT_LABELS,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { createTestOrganization } from "../support/organization";
import { isRequestAllowed } from "../support/server/actors";
import { addInspection, addOwnedRow, buildOwnedRow, OWNED_TABLES } from "../support/server/records";
import { createRowAs, mergeRowAs } from "../support/server/rulesClient";

let owner;
let inspection;

beforeAll(async () => {
  ({ inspector: owner } = await createTestOrganization({ hasLab: false }));
  inspection = await addInspection(owner);
});

function createRow(table, overrides) {
  return createRowAs(owner, table, buildOwnedRow(table, inspection, overrides));
}

describe.each(OWNED_TABLES)("no field of %s", (table) => {
  async function findAcceptingFields(value) {
    const { id, ...row } = buildOwnedRow(table, inspection);
    const acceptingFields = [];
    for (const field of Object.keys(row)) {
      if (await isRequestAllowed(createRow(table, { [field]: value }), ["permission-denied"])) {
        acceptingFields.push(field);
      }
    }
    return acceptingFields;
  }

  test.each([
    ["5,001 characters", "a".repeat(MAX_NOTES_LENGTH + 1)],
    ["a list of 101 items", Array(101).fill("a")],
  ])("accepts %s", async (_, value) => {
    expect(await findAcceptingFields(value)).toEqual([]);
  });
});

test.each([
  ["licenses", "number", MAX_SHORT_TEXT_LENGTH],
  ["sites", "name", MAX_SHORT_TEXT_LENGTH],
  ["sites", "notes", MAX_NOTES_LENGTH],
  ["inspections", "siteName", MAX_SHORT_TEXT_LENGTH],
  ["samples", "locationDesc", MAX_SHORT_TEXT_LENGTH],
  ["samples", "notes", MAX_NOTES_LENGTH],
  ["homogeneousAreas", "description", MAX_SHORT_TEXT_LENGTH],
  ["homogeneousAreas", "locations", MAX_NOTES_LENGTH],
  ["photos", "caption", MAX_SHORT_TEXT_LENGTH],
])("%s.%s accepts at most %i characters", async (table, field, maxLength) => {
  await assertSucceeds(createRow(table, { [field]: "é".repeat(maxLength) }));
  await assertFails(createRow(table, { [field]: "é".repeat(maxLength + 1) }));
});

test("an inspection accepts at most one answer for each template field", async () => {
  const buildAnswers = (count) => ({ ...Array(count).fill(true) });

  await assertSucceeds(createRow("inspections", { answers: buildAnswers(MAX_TEMPLATE_FIELDS) }));
  await assertFails(createRow("inspections", { answers: buildAnswers(MAX_TEMPLATE_FIELDS + 1) }));
});

test.each([
  ["inspections", "specialty", SPECIALTY_LABELS],
  ["inspections", "status", INSPECTION_STATUS_LABELS],
  ["samples", "type", SAMPLE_TYPE_LABELS],
  ["samples", "purpose", SAMPLE_PURPOSE_LABELS],
  ["samples", "surfaceType", SURFACE_TYPE_LABELS],
  ["samples", "dimensionUnit", DIMENSION_UNIT_LABELS],
  ["homogeneousAreas", "materialClass", MATERIAL_CLASS_LABELS],
  ["homogeneousAreas", "quantityUnit", QUANTITY_UNIT_LABELS],
  ["homogeneousAreas", "condition", AREA_CONDITION_LABELS],
])("%s.%s takes exactly the app's options", async (table, field, labelsByValue) => {
  for (const value of Object.keys(labelsByValue)) {
    await assertSucceeds(createRow(table, { [field]: value }));
  }
  await assertFails(createRow(table, { [field]: "unknown" }));
});

describe.each([
  ["inspections", "completedAt"],
  ["samples", "collectedAt"],
  ["samples", "startAt"],
  ["samples", "stopAt"],
  ["photos", "takenAt"],
])("%s.%s", (table, field) => {
  test.each(["2027-01-01T00:00:00.000Z", "2027-12-31T23:59:59Z"])("accepts %j", (instant) =>
    assertSucceeds(createRow(table, { [field]: instant })),
  );

  test.each(["yesterday", "2027-01-08", "2027-01-08T25:00:00.000Z"])("denies %j", (text) =>
    assertFails(createRow(table, { [field]: text })),
  );
});

test.each([MIN_FLOW_LPM, MAX_FLOW_LPM])("accepts a flowLpm of %d", (flowLpm) =>
  assertSucceeds(createRow("samples", { flowLpm })),
);

// A request may evaluate 1,000 expressions, and this write evaluates the most.
test("accepts an edit that sets every optional field of a sample", async () => {
  const { id } = await addOwnedRow("samples", inspection);

  await assertSucceeds(
    mergeRowAs(owner, "samples", id, {
      material: "Plaster",
      postCalibrationFlowLpm: 14.8,
      targetVolumeL: 150,
      cassetteSerialNumber: "C-1",
      length: 12,
      width: 12,
      dimensionUnit: "cm",
      areaCm2: 144,
      surfaceType: "other",
      homogeneousAreaId: "area-1",
      notes: "Near the window",
    }),
  );
});

test.each([
  ["licenses", { expiresOn: "June 2027" }],
  ["licenses", { memberId: "another-member" }],
  ["sites", { lat: "40.7" }],
  ["inspections", { inspectorId: "another-member" }],
  ["inspections", { date: "2027-13-01" }],
  ["inspections", { date: "2027-01-32" }],
  ["inspections", { answers: [] }],
  ["samples", { flowLpm: 30.1 }],
  ["samples", { flowLpm: 0.09 }],
  ["samples", { sampleCode: null }],
  ["homogeneousAreas", { isAssumed: "yes" }],
  ["photos", { localUri: "file:///photo.jpg" }],
])("denies %s with %j", (table, overrides) => assertFails(createRow(table, overrides)));
