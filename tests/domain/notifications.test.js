import { describeNotification } from "../../domain/notifications";
import { buildNotification } from "../support/factories/notifications";

test.each([
  ["submitted", 0, "Order submitted"],
  ["received", 0, "Samples received"],
  ["in_analysis", 0, "Analysis started"],
  ["results_posted", 1, "Results posted"],
  ["results_posted", 2, "Results amended"],
  ["cancelled", 0, "Order cancelled"],
  ["unknown_status", 0, "Order updated"],
])("titles status %s at revision %i", (status, revision, expectedTitle) => {
  expect(describeNotification(buildNotification({ status, revision })).title).toBe(expectedTitle);
});

test("names the lab, the order and the site", () => {
  expect(describeNotification(buildNotification({ status: "received" })).body).toBe(
    "Brookfield Analytical received order NGE-270108-A302 for Alder Street School.",
  );
});

test.each([
  [1, "1 sample is damaged or missing."],
  [2, "2 samples are damaged or missing."],
])("reports %i problem samples at receipt", (problemSampleCount, expectedText) => {
  const notification = buildNotification({ status: "received", problemSampleCount });

  expect(describeNotification(notification)).toEqual({
    title: "Received with problems",
    body: expect.stringContaining(expectedText),
  });
});
