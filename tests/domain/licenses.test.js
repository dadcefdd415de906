import {
  describeLicenseExpiry,
  groupLicensesByExpiry,
  isLicenseValidOn,
  validateLicense,
} from "../../domain/licenses";
import { buildLicense } from "../support/factories/licenses";

test("accepts a complete license", () => {
  expect(validateLicense(buildLicense())).toEqual({});
});

test("requires every field", () => {
  expect(validateLicense({ kind: "", number: " ", issuer: "", expiresOn: null })).toEqual({
    memberId: "Choose whose license this is",
    kind: "Enter the license type",
    number: "Enter the license number",
    issuer: "Enter who issued it",
    expiresOn: "Choose the expiration date",
  });
});

test.each(["2027-02-30", "01/08/2027", "2027-01-08T00:00:00Z"])(
  "rejects expiresOn %j",
  (expiresOn) => {
    expect(validateLicense(buildLicense({ expiresOn }))).toEqual({
      expiresOn: "Choose the expiration date",
    });
  },
);

test.each([
  ["2027-01-08", true],
  ["2027-01-09", false],
])("a license that expires on 2027-01-08 is valid on %s: %s", (date, isValid) => {
  expect(isLicenseValidOn(buildLicense({ expiresOn: "2027-01-08" }), date)).toBe(isValid);
});

test.each([
  ["2027-01-31", "expired", "Expired"],
  ["2027-02-01", "expiring", "Last day"],
  ["2027-02-02", "expiring", "1 day left"],
  ["2027-04-02", "expiring", "60 days left"],
  ["2027-04-03", "valid", "Valid"],
])("on 2027-02-01 a license that expires on %s is %s", (expiresOn, state, label) => {
  expect(describeLicenseExpiry(buildLicense({ expiresOn }), "2027-02-01")).toEqual({
    state,
    label,
  });
});

test("groups licenses by state with the earliest expiry first", () => {
  const [valid, expiringLater, expired, expiringSooner] = [
    "2028-01-01",
    "2027-02-20",
    "2026-12-31",
    "2027-01-10",
  ].map((expiresOn) => buildLicense({ expiresOn }));

  const groups = groupLicensesByExpiry(
    [valid, expiringLater, expired, expiringSooner],
    "2027-01-08",
  );

  expect(groups).toEqual({
    expiring: [expiringSooner, expiringLater],
    expired: [expired],
    valid: [valid],
  });
});
