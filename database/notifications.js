export async function markNotificationsRead(database, notifications) {
  const readAt = new Date(database.getTime()).toISOString();
  for (const notification of notifications) {
    if (!notification.readAt) {
      await database.updateRow("notifications", notification.id, { readAt });
    }
  }
}

/** An order's screen shows its whole timeline, so opening it reads all of its notifications. */
export async function markOrderNotificationsRead(database, orderId) {
  const notifications = await database.loadRows("notifications");
  const orderNotifications = notifications.filter(
    (notification) => notification.orderId === orderId,
  );
  await markNotificationsRead(database, orderNotifications);
}
