import { findMalformedField } from "../../sync/rowShapes";
import { buildInspection } from "../support/factories/inspections";
import { buildAirSample } from "../support/factories/samples";

test("accepts February 29 of a leap year", () => {
  const inspection = buildInspection({ date: "2028-02-29" });

  expect(findMalformedField("inspections", inspection)).toBeNull();
});

test.each(["2027-02-30", "2027-13-01", "2027-01-08 (noon)", "January 8", 20270108])(
  "names the date field when its value is %p",
  (date) => {
    expect(findMalformedField("inspections", buildInspection({ date }))).toBe("date");
  },
);

test("names a time field whose day does not exist", () => {
  const sample = buildAirSample({ stopAt: "2027-02-30T10:00:00.000Z" });

  expect(findMalformedField("samples", sample)).toBe("stopAt");
});
