import { createRowSearch } from "../../utils/search";
import { isAwaitingResults } from "./status";

export const ORDER_FILTERS = [
  { value: "all", label: "All", isMatch: () => true },
  { value: "own", label: "Mine", isMatch: (order, uid) => order.inspectorId === uid },
  { value: "awaiting", label: "Awaiting results", isMatch: isAwaitingResults },
  {
    value: "posted",
    label: "Results posted",
    isMatch: (order) => order.status === "results_posted",
  },
  { value: "cancelled", label: "Cancelled", isMatch: (order) => order.status === "cancelled" },
];

const searchOrders = createRowSearch((order) => [
  order.projectName,
  order.number,
  order.inspectionNumber,
  order.labName,
]);

/** `filterValue` is the `value` of one of ORDER_FILTERS, and `uid` is the signed-in member. */
export function filterOrders(orders, { query, filterValue, uid }) {
  const { isMatch } = ORDER_FILTERS.find((filter) => filter.value === filterValue);
  return searchOrders(orders, query).filter((order) => isMatch(order, uid));
}
