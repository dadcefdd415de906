import { firestore } from "../core/firebase";
import { readRow, setSyncedRow } from "../core/rows";
import { buildNotification } from "./buildNotification";

/** A second delivery of the event finds the notification and leaves its `readAt` as it is. */
export async function handleStatusEventCreated(event) {
  const statusEvent = event.data.data();
  const order = await readRow("orders", statusEvent.orderId);
  // Throwing for an order that an operator removed would retry the event for days.
  if (!order) {
    return;
  }
  await firestore.runTransaction(async (transaction) => {
    const storedNotification = await readRow("notifications", statusEvent.id, transaction);
    if (!storedNotification) {
      setSyncedRow(transaction, "notifications", buildNotification(order, statusEvent));
    }
  });
}
