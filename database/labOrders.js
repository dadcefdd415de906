import { validateReceipt } from "../domain/results/validateReceipt";
import { assertNoErrors, trimToNull } from "../domain/validation";
import { getCurrentInstant } from "./currentInstant";

export async function markOrderReceived(database, orderId, receipt) {
  assertNoErrors(validateReceipt(receipt));
  await database.enqueueCommand("markOrderReceived", {
    orderId,
    receivedNote: trimToNull(receipt.receivedNote),
    sampleConditions: receipt.sampleConditions,
    receivedAt: getCurrentInstant(database),
  });
}

export function markOrderInAnalysis(database, orderId) {
  return database.enqueueCommand("markOrderInAnalysis", { orderId });
}
