import { markOrderInAnalysis, markOrderReceived } from "../database/labOrders";
import { useDatabase } from "./useDatabase";

export function useLabOrderActions(orderId) {
  const database = useDatabase();
  return {
    markReceived: (receipt) => markOrderReceived(database, orderId, receipt),
    markInAnalysis: () => markOrderInAnalysis(database, orderId),
  };
}
