import {
  formatByteCount,
  formatCount,
  formatDate,
  formatNumber,
  formatRelativeDate,
  getCalendarDate,
} from "../../utils/format";

const NOW = Date.parse("2027-01-08T15:00:00Z");

test("a calendar date keeps its day in a time zone west of UTC", () => {
  expect(formatDate("2027-01-08")).toBe("Jan 8, 2027");
});

test("the calendar date of an instant is the local one", () => {
  expect(getCalendarDate("2027-01-09T02:00:00Z")).toBe("2027-01-08");
});

test.each([
  ["2027-01-08", "Today"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-05", "Jan 5"],
  ["2026-12-29", "Dec 29, 2026"],
])("formats %s relative to 2027-01-08 as %s", (date, expectedText) => {
  expect(formatRelativeDate(date, NOW)).toBe(expectedText);
});

test.each([
  [1200, "1,200"],
  [0.5449, "0.54"],
  [-0.001, "0"],
])("formats the number %d as %s", (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test.each([
  [112.25, "112.3"],
  [-0.25, "-0.3"],
])("rounds %d to %s before Intl, which rounds a half to even on iOS", (value, expectedText) => {
  const formatGetter = jest.spyOn(Intl.NumberFormat.prototype, "format", "get");
  formatGetter.mockReturnValueOnce(String);

  expect(formatNumber(value, 1)).toBe(expectedText);
});

test("formats a number that would overflow when scaled for rounding", () => {
  expect(formatNumber(1e300, 20)).toBe(`1${",000".repeat(100)}`);
});

test.each([
  [0, "0 samples"],
  [1, "1 sample"],
  [1000, "1,000 samples"],
])("formats a count of %d as %s", (count, expectedText) => {
  expect(formatCount(count, "sample")).toBe(expectedText);
});

test.each([
  [1, "1 KB"],
  [412 * 1024, "412 KB"],
  [20 * 1024 * 1024, "20 MB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
