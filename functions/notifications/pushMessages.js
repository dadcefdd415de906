import { warn as logWarning } from "firebase-functions/logger";
import chunk from "lodash/chunk";

import { describeNotification } from "../../domain/notifications";
import { getStatusEventId } from "../../domain/orders/transitions";
import { INSPECTING_ROLES } from "../../domain/roles";
import { removePushToken } from "../accounts/pushTokens";
import { firestore } from "../core/firebase";
import { getRowReference, readRow, readRows } from "../core/rows";
import { buildNotification } from "./buildNotification";

// Expo advises reading a receipt 15 minutes after sending, and at most 300 in one request.
const RECEIPT_DELAY_MS = 15 * 60_000;
const RECEIPTS_PER_REQUEST = 300;

async function buildMessages(order) {
  const member = await readRow("members", order.inspectorId);
  const canReadOrder = member?.isActive && INSPECTING_ROLES.includes(member.role);
  if (!canReadOrder || member.pushTokens.length === 0) {
    return [];
  }
  const statusEvent = await readRow("statusEvents", getStatusEventId(order));
  if (!statusEvent) {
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

/** Resolves to true for only the first delivery of the change `eventId`. */
function claimDelivery(eventId) {
  return firestore.runTransaction(async (transaction) => {
    if (await readRow("pushDeliveries", eventId, transaction)) {
      return false;
    }
    transaction.create(getRowReference("pushDeliveries", eventId), { createdAt: Date.now() });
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

export async function handleOrderWritten(pushClient, event) {
  const order = event.data.after.data();
  const messages = order ? await buildMessages(order) : [];
  if (messages.length === 0) {
    return;
  }
  const eventId = getStatusEventId(order);
  if (!(await claimDelivery(eventId))) {
    return;
  }
  const tickets = await pushClient.sendPushNotificationsAsync(messages).catch(async (error) => {
    // Releasing the claim lets the platform's retry of this event send the messages.
    await getRowReference("pushDeliveries", eventId).delete();
    throw error;
  });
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
