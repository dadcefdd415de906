import { applyOrderCommand } from "../../../domain/orders/transitions";
import { buildTestOrder } from "../../support/factories/orders";
import { buildResultsPayload } from "../../support/factories/results";

const SUBMITTED_AT = "2027-01-08T15:00:00.000Z";
const NOW = "2027-01-11T15:00:00.000Z";
const ACTOR = { id: "lab-staff-1", displayName: "Priya Nair" };
const STATUSES = ["queued", "submitted", "received", "in_analysis", "results_posted", "cancelled"];

function applyCommand(order, name, payload = {}) {
  return applyOrderCommand(order, { name, payload, actor: ACTOR, at: NOW });
}

function getOutcome(status, name) {
  const order = buildTestOrder({ status });
  try {
    return applyCommand(order, name, buildResultsPayload(order)).statusEvent?.status ?? "repeat";
  } catch (error) {
    expect(error).toMatchObject({ reason: "illegal_transition", userMessage: expect.any(String) });
    return "illegal";
  }
}

// The outcomes are in the order of STATUSES.
test.each([
  ["submitOrder", ["submitted", "repeat", "repeat", "repeat", "repeat", "repeat"]],
  ["cancelOrder", ["illegal", "cancelled", "illegal", "illegal", "illegal", "repeat"]],
  ["markOrderReceived", ["illegal", "received", "repeat", "repeat", "repeat", "illegal"]],
  ["markOrderInAnalysis", ["illegal", "illegal", "in_analysis", "repeat", "repeat", "illegal"]],
  [
    "postOrderResults",
    ["illegal", "illegal", "illegal", "results_posted", "results_posted", "illegal"],
  ],
])("%s has the outcomes %j", (name, expectedOutcomes) => {
  expect(STATUSES.map((status) => getOutcome(status, name))).toEqual(expectedOutcomes);
});

test("derives the event's ID from the order, status and revision", () => {
  const order = buildTestOrder({ status: "results_posted", revision: 1 });
  const payload = buildResultsPayload(order, { expectedRevision: 1, amendmentReason: "Recounted" });

  const { statusEvent } = applyCommand(order, "postOrderResults", payload);

  expect(statusEvent).toMatchObject({ id: "order-1_results_posted_2", note: "Recounted" });
});

test.each([
  ["2027-01-11T09:00:00.000Z", "2027-01-11T09:00:00.000Z"],
  ["2027-01-08T14:50:00.000Z", SUBMITTED_AT],
  ["2027-01-11T15:10:00.000Z", NOW],
])("records a receipt that the device dated %s at %s", (receivedAt, expectedInstant) => {
  const order = buildTestOrder({ submittedAt: SUBMITTED_AT });

  const outcome = applyCommand(order, "markOrderReceived", { receivedAt });

  expect(outcome).toMatchObject({
    order: { receivedAt: expectedInstant },
    statusEvent: { at: expectedInstant },
  });
});

test.each([{ receivedNote: "Box wet" }, { sampleConditions: { "sample-1": "damaged" } }])(
  "rejects a second receipt with %j instead of dropping it",
  (receipt) => {
    const { order } = applyCommand(buildTestOrder(), "markOrderReceived");

    expect(() => applyCommand(order, "markOrderReceived", receipt)).toThrow(
      expect.objectContaining({ reason: "already_received" }),
    );
  },
);

test("throws for an unknown command", () => {
  expect(() => applyCommand(buildTestOrder(), "constructor")).toThrow(RangeError);
});
