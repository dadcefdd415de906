import range from "lodash/range";

import {
  formatInspectionNumber,
  formatNumberSuffix,
  formatOrderNumber,
} from "../../domain/recordNumbers";

test.each([
  [1, "A301"],
  [18, "A30J"],
  [32, "A310"],
  [1023, "A3ZZ"],
  [1024, "A300"],
])("formats counter %i as %s", (counter, expectedSuffix) => {
  expect(formatNumberSuffix("A3", counter)).toBe(expectedSuffix);
});

test("gives 1,024 consecutive counters different suffixes", () => {
  const suffixes = range(500, 1524).map((counter) => formatNumberSuffix("A3", counter));

  expect(new Set(suffixes).size).toBe(1024);
});

test("formats an inspection number", () => {
  expect(formatInspectionNumber("2027-01-08", "A301")).toBe("270108-A301");
});

test("formats an order number", () => {
  expect(formatOrderNumber("NGE", "2027-01-08", "A302")).toBe("NGE-270108-A302");
});

test("rejects an instant as the date", () => {
  expect(() => formatInspectionNumber("2027-01-08T10:00:00Z", "A301")).toThrow(RangeError);
});
