import { describeDueDate, getDueDate } from "../../../domain/orders/dueDate";
import { buildTestOrder } from "../../support/factories/orders";

const FRIDAY_MORNING = "2027-01-08T15:00:00.000Z";
const FRIDAY_NIGHT = "2027-01-09T03:30:00.000Z";
const SATURDAY_MORNING = "2027-01-09T15:00:00.000Z";

function buildReceivedOrder(overrides) {
  return buildTestOrder({ status: "received", receivedAt: FRIDAY_MORNING, ...overrides });
}

describe("getDueDate", () => {
  test("is null before receipt", () => {
    expect(getDueDate(buildTestOrder({ receivedAt: null }))).toBeNull();
  });

  test.each([
    ["same-day", "2027-01-08"],
    ["24h", "2027-01-11"],
    ["3-day", "2027-01-13"],
    ["standard", "2027-01-15"],
  ])("counts business days: %s from a Friday is due %s", (turnaround, expectedDate) => {
    expect(getDueDate(buildReceivedOrder({ turnaround }))).toBe(expectedDate);
  });

  test("counts a Saturday receipt from Monday", () => {
    const order = buildReceivedOrder({ turnaround: "24h", receivedAt: SATURDAY_MORNING });

    expect(getDueDate(order)).toBe("2027-01-12");
  });

  test("uses the local date of a receipt that falls on the next day in UTC", () => {
    const order = buildReceivedOrder({ turnaround: "same-day", receivedAt: FRIDAY_NIGHT });

    expect(getDueDate(order)).toBe("2027-01-08");
  });
});

describe("describeDueDate", () => {
  test.each([
    ["2027-01-08", "due Jan 15"],
    ["2027-01-14", "due tomorrow"],
    ["2027-01-15", "due today"],
    ["2027-01-16", "1 day overdue"],
  ])("on %s a standard order is %s", (date, expectedText) => {
    const now = Date.parse(`${date}T17:00:00.000Z`);

    expect(describeDueDate(buildReceivedOrder(), now)).toBe(expectedText);
  });

  test("is null once results are posted", () => {
    const order = buildReceivedOrder({ status: "results_posted" });

    expect(describeDueDate(order, Date.parse("2027-02-01T17:00:00.000Z"))).toBeNull();
  });
});
