import { useMemo } from "react";

import { markOrderInAnalysis, markOrderReceived } from "../database/labOrders";
import { groupLabOrders } from "../domain/results/labInbox";
import { useDatabase } from "./useDatabase";
import { useRows } from "./useRows";

/** Returns the orders of the member's lab, and the same orders grouped by inbox tab. */
export function useLabOrders() {
  const { rows: orders, isLoading } = useRows("orders");
  const groups = useMemo(() => groupLabOrders(orders), [orders]);
  return { orders, groups, isLoading };
}

export function useLabOrderActions(orderId) {
  const database = useDatabase();
  return {
    markReceived: (receipt) => markOrderReceived(database, orderId, receipt),
    markInAnalysis: () => markOrderInAnalysis(database, orderId),
  };
}
