import { applyOrderCommand } from "../../domain/orders/transitions";
import { setSyncedRow } from "../core/rows";

/**
 * Applies `command` (`{ name, payload, actor }`) to `order` and writes the order, its event and its
 * results in `transaction`. Returns false, having written nothing, when the command is a repeat.
 */
export function writeOrderCommand(transaction, order, command) {
  const outcome = applyOrderCommand(order, { ...command, at: new Date().toISOString() });
  if (outcome.statusEvent === null) {
    return false;
  }
  setSyncedRow(transaction, "orders", outcome.order);
  setSyncedRow(transaction, "statusEvents", outcome.statusEvent);
  for (const result of outcome.results) {
    setSyncedRow(transaction, "results", result);
  }
  return true;
}
