import { buildPumpReminder, formatElapsedTime } from "../../../domain/samples/pumps";
import { buildRunningSample } from "../../support/factories/samples";

const START_AT = "2027-01-08T10:00:00Z";

test.each([
  ["2027-01-08T10:03:12.900Z", "03:12"],
  ["2027-01-08T12:03:12Z", "2:03:12"],
  ["2027-01-09T12:00:00Z", "26:00:00"],
  ["2027-01-08T09:59:00Z", "00:00"],
])("the elapsed time from 10:00 to %s is %s", (now, expectedText) => {
  expect(formatElapsedTime(START_AT, Date.parse(now))).toBe(expectedText);
});

describe("buildPumpReminder", () => {
  const sample = buildRunningSample({ flowLpm: 15, targetVolumeL: 150, startAt: START_AT });

  test("is due when the pump reaches the target volume", () => {
    expect(buildPumpReminder(sample, Date.parse(START_AT))).toEqual({
      id: "pump-sample-1",
      at: "2027-01-08T10:10:00.000Z",
      title: "Time to stop the pump",
      body: "Room 104 · 270108-A301-01 has reached 150 L.",
      data: { inspectionId: "inspection-1" },
    });
  });

  test("returns null after the target time", () => {
    expect(buildPumpReminder(sample, Date.parse("2027-01-08T10:10:00Z"))).toBeNull();
  });

  test("returns null without a target volume", () => {
    expect(buildPumpReminder({ ...sample, targetVolumeL: null }, Date.parse(START_AT))).toBeNull();
  });
});
