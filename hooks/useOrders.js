import { useMemo } from "react";

import { cancelOrder, restoreOrderDraft } from "../database/orders";
import { filterOrders } from "../domain/orders/filterOrders";
import { buildTimeline } from "../domain/orders/timeline";
import { useDatabase } from "./useDatabase";
import { useOutboxItem } from "./useOutboxItem";
import { useChildRows, useRow, useRows } from "./useRows";

export function useOrder(orderId) {
  const { uid } = useDatabase();
  const { row: order, isLoading } = useRow("orders", orderId);
  return { order, isOwner: order?.inspectorId === uid, isLoading };
}

export function useInspectionOrders(inspectionId) {
  const { rows, isLoading } = useChildRows("orders", inspectionId);
  return { orders: rows, isLoading };
}

export function useFilteredOrders({ query, filterValue }) {
  const { uid } = useDatabase();
  const { rows, isLoading } = useRows("orders");
  const orders = useMemo(
    () => filterOrders(rows, { query, filterValue, uid }),
    [rows, query, filterValue, uid],
  );
  return { orders, totalCount: rows.length, isLoading };
}

export function useOrderTimeline(order) {
  const { rows: statusEvents } = useChildRows("statusEvents", order.id);
  return buildTimeline(order, statusEvents);
}

/**
 * `failure` is the server's rejection of this device's command on `order`, or null. `isRejected`
 * means that the rejected command was the submission itself.
 */
export function useOrderCommand(order) {
  const { item, discardItem } = useOutboxItem("orders", order.id);
  const failure = item?.isFailed ? item.lastError : null;
  return {
    failure,
    isPending: item !== null && failure === null,
    isRejected: failure !== null && order.status === "queued",
    discardCommand: discardItem,
  };
}

export function useOrderActions() {
  const database = useDatabase();
  return {
    cancelOrder: (orderId) => cancelOrder(database, orderId),
    restoreOrderDraft: (order) => restoreOrderDraft(database, order),
  };
}
