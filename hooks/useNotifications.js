import partition from "lodash/partition";
import { useMemo } from "react";

import { markNotificationsRead, markOrderNotificationsRead } from "../database/notifications";
import { useDatabase } from "./useDatabase";
import { useRecentRows, useRows } from "./useRows";

/** Returns the member's notifications, newest first. */
export function useNotifications() {
  const { rows, isLoading } = useRows("notifications");
  const [readNotifications, unreadNotifications] = useMemo(() => partition(rows, "readAt"), [rows]);
  return { unreadNotifications, readNotifications, isLoading };
}

/** Counts among the recent rows, so it is exact up to 100 and reads a bounded amount at start-up. */
export function useUnreadCount() {
  const { rows } = useRecentRows("notifications");
  return rows.filter((notification) => !notification.readAt).length;
}

export function useNotificationActions() {
  const database = useDatabase();
  return {
    markNotificationsRead: (notifications) => markNotificationsRead(database, notifications),
    markOrderNotificationsRead: (orderId) => markOrderNotificationsRead(database, orderId),
  };
}
