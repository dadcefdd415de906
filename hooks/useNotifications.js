import { useIsFocused } from "@react-navigation/native";
import partition from "lodash/partition";
import { useEffect, useMemo } from "react";

import { useServices } from "../context/ServicesContext";
import { OPEN_ROW_COUNT } from "../database/core/recentRows";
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

/**
 * Marks an order's notifications read while its screen is focused. That includes those that arrive
 * later, because a tapped push opens the order before its notification has been pulled.
 */
export function useMarkOrderRead(orderId) {
  const database = useDatabase();
  const { reportError } = useServices();
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const { rows } = useRecentRows("notifications");
  // Marking loads every notification. Below their limit, the recent rows hold all unread ones.
  const canHaveUnread =
    unreadCount >= OPEN_ROW_COUNT || rows.some((row) => row.orderId === orderId && !row.readAt);

  useEffect(() => {
    if (isFocused && canHaveUnread) {
      markOrderNotificationsRead(database, orderId).catch(reportError);
    }
  }, [database, orderId, isFocused, canHaveUnread, unreadCount, reportError]);
}

export function useNotificationActions() {
  const database = useDatabase();
  return {
    markNotificationsRead: (notifications) => markNotificationsRead(database, notifications),
  };
}
