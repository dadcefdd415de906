import { buildTimeline } from "../../../domain/orders/timeline";
import { buildTestOrder } from "../../support/factories/orders";

function buildEvent(status, overrides) {
  return { id: status, status, revision: 0, at: "2027-01-09T15:00:00.000Z", ...overrides };
}

function getTitles(statusEvents) {
  return buildTimeline(buildTestOrder(), statusEvents).map((entry) => entry.title);
}

test("starts with the signature, before any status event", () => {
  const timeline = buildTimeline(buildTestOrder({ status: "queued" }), []);

  expect(timeline).toMatchObject([
    { title: "Signed", byName: "Dana Reyes", at: "2027-01-08T15:42:00.000Z" },
  ]);
});

test("keeps the status order when a device clock is behind", () => {
  const titles = getTitles([
    buildEvent("submitted", { at: "2027-01-09T15:00:00.000Z" }),
    buildEvent("in_analysis", { at: "2027-01-09T14:50:00.000Z" }),
    buildEvent("received", { at: "2027-01-09T15:05:00.000Z" }),
  ]);

  expect(titles).toEqual(["In analysis", "Received", "Submitted", "Signed"]);
});

test("lists an amendment above the first report", () => {
  const titles = getTitles([
    buildEvent("results_posted", { revision: 1 }),
    buildEvent("results_posted", { revision: 2 }),
  ]);

  expect(titles).toEqual(["Amended, revision 2", "Results posted", "Signed"]);
});
