import { filterOrders } from "../../../domain/orders/filterOrders";
import { buildTestOrder } from "../../support/factories/orders";

const orders = [
  buildTestOrder({ id: "a", status: "queued", projectName: "Café Rivière" }),
  buildTestOrder({ id: "b", status: "in_analysis", number: "NGE-270104-B7K2" }),
  buildTestOrder({ id: "c", status: "results_posted", inspectorId: "inspector-2" }),
  buildTestOrder({ id: "d", status: "cancelled", labName: "Harbor Labs" }),
];

function findOrderIds({ query = "", filterValue = "all" }) {
  return filterOrders(orders, { query, filterValue, uid: "inspector-2" }).map(({ id }) => id);
}

test.each([
  ["all", ["a", "b", "c", "d"]],
  ["awaiting", ["a", "b"]],
  ["posted", ["c"]],
  ["own", ["c"]],
  ["cancelled", ["d"]],
])("the filter %s matches orders %j", (filterValue, expectedIds) => {
  expect(findOrderIds({ filterValue })).toEqual(expectedIds);
});

test.each([
  ["cafe riviere", ["a"]],
  ["b7k2", ["b"]],
  ["harbor", ["d"]],
])("the query %j matches orders %j", (query, expectedIds) => {
  expect(findOrderIds({ query })).toEqual(expectedIds);
});

test("applies the query and the filter together", () => {
  expect(findOrderIds({ query: "harbor", filterValue: "awaiting" })).toEqual([]);
});
