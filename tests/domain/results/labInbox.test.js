import { groupLabOrders, searchLabOrders } from "../../../domain/results/labInbox";
import { buildTestOrder, buildTestSampleLine } from "../../support/factories/orders";

test("sorts orders at the lab rush first, then by receipt", () => {
  const orders = [
    { id: "newer", status: "received", turnaround: "standard", receivedAt: "2027-01-07T15:00:00Z" },
    {
      id: "older",
      status: "in_analysis",
      turnaround: "standard",
      receivedAt: "2027-01-05T15:00:00Z",
    },
    { id: "3-day", status: "received", turnaround: "3-day", receivedAt: "2027-01-08T15:00:00Z" },
    {
      id: "same-day",
      status: "received",
      turnaround: "same-day",
      receivedAt: "2027-01-08T16:00:00Z",
    },
  ].map(buildTestOrder);

  expect(groupLabOrders(orders).at_lab.map(({ id }) => id)).toEqual([
    "same-day",
    "3-day",
    "older",
    "newer",
  ]);
});

test("a cancelled order is not awaiting receipt", () => {
  expect(groupLabOrders([buildTestOrder({ status: "cancelled" })]).to_receive).toEqual([]);
});

test.each(["b704", "ceiling-03"])("finds an order by %j", (query) => {
  const order = buildTestOrder({
    number: "NGE-270107-B704",
    sampleLines: [buildTestSampleLine({ sampleCode: "CEILING-03" })],
  });

  expect(searchLabOrders([buildTestOrder(), order], query)).toEqual([order]);
});
