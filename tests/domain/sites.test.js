import {
  formatDistance,
  getDistanceMeters,
  searchSites,
  sortSites,
  validateSite,
} from "../../domain/sites";
import { buildSite } from "../support/factories/sites";

const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const NEWARK = { lat: 40.7357, lng: -74.1724 };
const PHILADELPHIA = { lat: 39.9526, lng: -75.1652 };

function getNames(sites) {
  return sites.map((site) => site.name);
}

describe("validateSite", () => {
  test("rejects a name of only whitespace", () => {
    expect(validateSite(buildSite({ name: "  " }))).toEqual({ name: "Enter the site name" });
  });

  test("accepts a name of 200 characters and notes of 5,000", () => {
    expect(validateSite(buildSite({ name: "a".repeat(200), notes: "a".repeat(5000) }))).toEqual({});
  });

  test("rejects a name of 201 characters", () => {
    expect(validateSite(buildSite({ name: "a".repeat(201) }))).toEqual({
      name: "Use at most 200 characters",
    });
  });

  test("rejects notes of 5,001 characters", () => {
    expect(validateSite(buildSite({ notes: "a".repeat(5001) }))).toEqual({
      notes: "Use at most 5,000 characters",
    });
  });
});

describe("searchSites", () => {
  const sites = [
    buildSite({ name: "Café O'Neil", address: "12 Canal Road" }),
    buildSite({ name: "Harbor Lofts (3B)", address: "9 Pier Street" }),
  ];

  test.each([
    ["cafe", ["Café O'Neil"]],
    ["o’neil", ["Café O'Neil"]],
    [" PIER  harbor ", ["Harbor Lofts (3B)"]],
    ["(3b", ["Harbor Lofts (3B)"]],
    ["canal harbor", []],
  ])("the query %j finds %j", (query, expectedNames) => {
    expect(getNames(searchSites(sites, query))).toEqual(expectedNames);
  });
});

describe("sortSites", () => {
  const sites = [
    buildSite({ name: "Depot", ...PHILADELPHIA }),
    buildSite({ name: "School", ...NEWARK }),
    buildSite({ name: "annex" }),
  ];

  test("puts the nearest site first and sites without a pin last", () => {
    expect(getNames(sortSites(sites, NEW_YORK))).toEqual(["School", "Depot", "annex"]);
  });

  test("sorts by name without a fix", () => {
    expect(getNames(sortSites(sites, null))).toEqual(["annex", "Depot", "School"]);
  });
});

test("Philadelphia is 81 miles from New York", () => {
  expect(formatDistance(getDistanceMeters(buildSite(PHILADELPHIA), NEW_YORK))).toBe("81 mi");
});
