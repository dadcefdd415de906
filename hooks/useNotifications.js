import { useIsFocused } from "@react-navigation/native";
import partition from "lodash/partition";
import { useEffect, useMemo } from "react";

import { useServices } from "../context/ServicesContext";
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

  useEffect(() => {
    if (isFocused && unreadCount > 0) {
      markOrderNotificationsRead(database, orderId).catch(reportError);
    }
  }, [database, orderId, isFocused, unreadCount, reportError]);
}

export function useNotificationActions() {
  const database = useDatabase();
  return {
    markNotificationsRead: (notifications) => markNotificationsRead(database, notifications),
  };
}
