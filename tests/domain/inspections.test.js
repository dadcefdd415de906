import {
  filterInspections,
  sortInspectionsByDate,
  validateInspectionSetup,
} from "../../domain/inspections";
import { buildInspection } from "../support/factories/inspections";
import { buildLicense } from "../support/factories/licenses";
import { buildSite } from "../support/factories/sites";

function buildSetup(overrides) {
  return { site: buildSite(), specialty: "lead", date: "2027-01-08", licenses: [], ...overrides };
}

describe("validateInspectionSetup", () => {
  test("requires a site and a specialty", () => {
    const errors = validateInspectionSetup(buildSetup({ site: null, specialty: null }));

    expect(errors).toEqual({ site: "Choose a site", specialty: "Choose a specialty" });
  });

  test("accepts a license on its expiry date", () => {
    const licenses = [buildLicense({ expiresOn: "2027-01-08" })];

    expect(validateInspectionSetup(buildSetup({ licenses }))).toEqual({});
  });

  test("rejects a license that expired the day before", () => {
    const licenses = [buildLicense({ kind: "Lead Inspector", expiresOn: "2027-01-07" })];

    expect(validateInspectionSetup(buildSetup({ licenses }))).toEqual({
      licenses: "Lead Inspector expired on Jan 7, 2027",
    });
  });
});

describe("filterInspections", () => {
  const emptyFilter = {
    query: "",
    siteIds: new Set(),
    status: null,
    specialty: null,
    ownerId: null,
  };
  const inspections = [
    buildInspection({ id: "school" }),
    buildInspection({
      id: "depot",
      siteId: "site-2",
      siteName: "Depot",
      number: "270105-B702",
      specialty: "lead",
      status: "completed",
      ownerId: "inspector-2",
    }),
  ];

  test.each([
    ["number", { query: "b702" }],
    ["status", { status: "completed" }],
    ["specialty", { specialty: "lead" }],
    ["owner", { ownerId: "inspector-2" }],
    ["the new name of its site", { query: "terminal", siteIds: new Set(["site-2"]) }],
  ])("finds an inspection by %s", (criterion, filter) => {
    const matches = filterInspections(inspections, { ...emptyFilter, ...filter });

    expect(matches.map((inspection) => inspection.id)).toEqual(["depot"]);
  });
});

test("sortInspectionsByDate puts the latest date first", () => {
  const inspections = [
    buildInspection({ date: "2026-12-29" }),
    buildInspection({ date: "2027-01-05" }),
  ];

  const dates = sortInspectionsByDate(inspections).map((inspection) => inspection.date);

  expect(dates).toEqual(["2027-01-05", "2026-12-29"]);
});
