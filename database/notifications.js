import { getCurrentInstant } from "./currentInstant";

export async function markNotificationsRead(database, notifications) {
  const readAt = getCurrentInstant(database);
  const unreadIds = notifications.filter((row) => !row.readAt).map((row) => row.id);
  await database.updateRows("notifications", unreadIds, { readAt });
}

/** An order's screen shows its whole timeline, so opening it reads all of its notifications. */
export async function markOrderNotificationsRead(database, orderId) {
  const notifications = await database.loadRows("notifications");
  const orderNotifications = notifications.filter(
    (notification) => notification.orderId === orderId,
  );
  await markNotificationsRead(database, orderNotifications);
}
