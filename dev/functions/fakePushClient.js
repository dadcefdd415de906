import { firestore } from "../../functions/core/firebase";

const UNREGISTERED_DEVICE_RESPONSE = {
  status: "error",
  message: "The recipient device is not registered",
  details: { error: "DeviceNotRegistered" },
};

/**
 * Implements the part of expo-server-sdk's client that the functions use. Each message is stored in
 * the recordedPushMessages collection, where a test in another process can read it. A token that
 * contains "unregistered-ticket" or "unregistered-receipt" gets DeviceNotRegistered at that stage.
 */
export function createFakePushClient() {
  const recordedMessages = firestore.collection("recordedPushMessages");

  async function recordMessage(message) {
    if (message.to.includes("unregistered-ticket")) {
      return UNREGISTERED_DEVICE_RESPONSE;
    }
    const { id } = await recordedMessages.add(message);
    return { status: "ok", id };
  }

  async function getReceiptEntry(ticketId) {
    const snapshot = await recordedMessages.doc(ticketId).get();
    const isUnregistered = snapshot.get("to").includes("unregistered-receipt");
    return [ticketId, isUnregistered ? UNREGISTERED_DEVICE_RESPONSE : { status: "ok" }];
  }

  return {
    sendPushNotificationsAsync: (messages) => Promise.all(messages.map(recordMessage)),
    getPushNotificationReceiptsAsync: async (ticketIds) =>
      Object.fromEntries(await Promise.all(ticketIds.map(getReceiptEntry))),
  };
}
