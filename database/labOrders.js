import { validateReceipt } from "../domain/results/validateReceipt";
import { assertNoErrors, trimToNull } from "../domain/validation";

export async function markOrderReceived(database, orderId, receipt) {
  assertNoErrors(validateReceipt(receipt));
  await database.enqueueCommand("markOrderReceived", {
    orderId,
    receivedNote: trimToNull(receipt.receivedNote),
    sampleConditions: receipt.sampleConditions,
    receivedAt: new Date(database.getTime()).toISOString(),
  });
}

export function markOrderInAnalysis(database, orderId) {
  return database.enqueueCommand("markOrderInAnalysis", { orderId });
}
