import { warn as logWarning } from "firebase-functions/logger";
import chunk from "lodash/chunk";

import { describeNotification } from "../../domain/notifications";
import { INSPECTING_ROLES } from "../../domain/roles";
import { removePushToken } from "../accounts/pushTokens";
import { firestore } from "../core/firebase";
import { getRowReference, readRow, readRows } from "../core/rows";
import { buildNotification } from "./buildNotification";

// Expo advises reading a receipt 15 minutes after sending, and at most 300 in one request.
const RECEIPT_DELAY_MS = 15 * 60_000;
const RECEIPTS_PER_REQUEST = 300;
// Longer than the function's timeout, so an older claim belongs to an instance that has stopped.
const CLAIM_LIFETIME_MS = 2 * 60_000;

async function buildMessages(statusEvent) {
  const order = await readRow("orders", statusEvent.orderId);
  const member = order && (await readRow("members", order.inspectorId));
  const canReadOrder = member?.isActive && INSPECTING_ROLES.includes(member.role);
  if (!canReadOrder) {
    return [];
  }
  const notification = buildNotification(order, statusEvent);
  return member.pushTokens.map((token) => ({
    to: token,
    ...describeNotification(notification),
    data: { orderId: order.id, notificationId: notification.id },
    channelId: "orders",
    sound: "default",
    priority: "high",
  }));
}

/**
 * Resolves to whether this instance must send the push of `eventId`. Rejects while another instance
 * holds the claim, so that the platform retries the event until that one has sent or crashed.
 */
function claimDelivery(eventId) {
  return firestore.runTransaction(async (transaction) => {
    const delivery = await readRow("pushDeliveries", eventId, transaction);
    if (delivery?.isSent) {
      return false;
    }
    if (delivery && Date.now() < delivery.createdAt + CLAIM_LIFETIME_MS) {
      throw new Error(`Another instance holds the claim of eventId ${eventId}`);
    }
    const claim = { createdAt: Date.now(), isSent: false };
    transaction.set(getRowReference("pushDeliveries", eventId), claim);
    return true;
  });
}

/** `failure` is a ticket or a receipt whose status is "error". */
async function handlePushFailure(token, failure) {
  if (failure.details?.error === "DeviceNotRegistered") {
    await removePushToken(token);
    return;
  }
  logWarning("Expo did not deliver a push message", { error: failure.details?.error });
}

async function recordTicket(token, ticket) {
  if (ticket.status === "error") {
    await handlePushFailure(token, ticket);
    return;
  }
  const { id } = ticket;
  await getRowReference("pushTickets", id).set({ id, token, createdAt: Date.now() });
}

export async function sendStatusEventPush(pushClient, statusEvent) {
  const messages = await buildMessages(statusEvent);
  if (messages.length === 0 || !(await claimDelivery(statusEvent.id))) {
    return;
  }
  const deliveryReference = getRowReference("pushDeliveries", statusEvent.id);
  const tickets = await pushClient.sendPushNotificationsAsync(messages).catch(async (error) => {
    // Releasing the claim lets the platform's next retry of this event send the messages.
    await deliveryReference.delete();
    throw error;
  });
  await deliveryReference.update({ isSent: true });
  for (const [index, ticket] of tickets.entries()) {
    await recordTicket(messages[index].to, ticket);
  }
}

/** Removes the tokens that Apple or Google reported as unregistered after Expo accepted a message. */
export async function checkPushReceipts(pushClient, now) {
  const query = firestore.collection("pushTickets").where("createdAt", "<", now - RECEIPT_DELAY_MS);
  for (const tickets of chunk(await readRows(query), RECEIPTS_PER_REQUEST)) {
    const receipts = await pushClient.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
    const batch = firestore.batch();
    for (const { id, token } of tickets) {
      if (receipts[id]?.status === "error") {
        await handlePushFailure(token, receipts[id]);
      }
      batch.delete(getRowReference("pushTickets", id));
    }
    await batch.commit();
  }
}
