import orderBy from "lodash/orderBy";

import { createRowSearch } from "../../utils/search";

const GROUPS_BY_STATUS = {
  submitted: "to_receive",
  received: "at_lab",
  in_analysis: "at_lab",
  results_posted: "posted",
  cancelled: "cancelled",
};

const PRIORITIES_BY_TURNAROUND = { "same-day": 0, "24h": 1, "3-day": 2, standard: 3 };

export const searchLabOrders = createRowSearch((order) => [
  order.number,
  order.projectName,
  ...order.sampleLines.map((line) => line.sampleCode),
]);

// Within one turnaround, the earliest receipt has the earliest due date.
function sortRushFirst(orders) {
  return orderBy(orders, [
    (order) => PRIORITIES_BY_TURNAROUND[order.turnaround],
    (order) => order.receivedAt ?? order.submittedAt,
  ]);
}

/**
 * Returns `{ to_receive, at_lab, posted, cancelled }`. Open orders are sorted rush first, then
 * oldest first; the others stay in the sequence of `orders`.
 */
export function groupLabOrders(orders) {
  const groups = { to_receive: [], at_lab: [], posted: [], cancelled: [] };
  for (const order of orders) {
    groups[GROUPS_BY_STATUS[order.status]].push(order);
  }
  return {
    ...groups,
    to_receive: sortRushFirst(groups.to_receive),
    at_lab: sortRushFirst(groups.at_lab),
  };
}
