import { buildWatermarkLines } from "../../domain/watermark";

const TIME = Date.parse("2027-01-08T15:14:32Z");
const FIX = { lat: 40.7128, lng: -74.006, accuracyMeters: 3.2, time: TIME };

function buildLines(overrides) {
  return buildWatermarkLines({
    time: TIME,
    fix: FIX,
    inspectionNumber: "270108-A301",
    ...overrides,
  });
}

test("states the local time with its UTC offset, the position and the inspection number", () => {
  expect(buildLines()).toEqual([
    "2027-01-08 10:14:32 UTC-05:00",
    "40.71280, -74.00600 ±4 m",
    "Inspection 270108-A301",
  ]);
});

test("adds the code of a linked sample", () => {
  expect(buildLines({ sampleCode: "270108-A301-03" })).toContain("Sample 270108-A301-03");
});

test("uses the daylight saving offset in summer", () => {
  expect(buildLines({ time: Date.parse("2027-07-08T15:14:32Z") })).toContain(
    "2027-07-08 11:14:32 UTC-04:00",
  );
});

test("prints GPS unavailable without a fix", () => {
  expect(buildLines({ fix: null })).toContain("GPS unavailable");
});

test("uses a fix that is exactly 2 minutes old", () => {
  expect(buildLines({ time: TIME + 120_000 })).toContain("40.71280, -74.00600 ±4 m");
});

test("prints GPS unavailable for a fix that is more than 2 minutes old", () => {
  expect(buildLines({ time: TIME + 120_001 })).toContain("GPS unavailable");
});

test("omits an accuracy that the device did not report", () => {
  expect(buildLines({ fix: { ...FIX, accuracyMeters: null } })).toContain("40.71280, -74.00600");
});
