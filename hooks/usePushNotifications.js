import { useEffect, useEffectEvent } from "react";

import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { INSPECTING_ROLES } from "../domain/roles";
import { useRecentRows } from "./useRows";

/** Asks for permission only once the member has an order to be notified about. */
function usePushPermissionPrompt() {
  const { notifications, reportError } = useServices();
  const { member, updatePushToken } = useSession();
  const { rows: orders } = useRecentRows("orders");
  const hasOwnOrder = orders.some((order) => order.inspectorId === member.id);

  useEffect(() => {
    async function promptForPermission() {
      if ((await notifications.getPermission()) === "undetermined") {
        await notifications.requestPermission();
      }
      await updatePushToken();
    }

    if (hasOwnOrder) {
      promptForPermission().catch(reportError);
    }
  }, [hasOwnOrder, notifications, reportError, updatePushToken]);
}

/** Handles taps on order pushes and pump reminders, including the tap that launched the app. */
export function usePushNotifications({ onOpenOrder, onOpenInspection }) {
  const { notifications } = useServices();
  const { member } = useSession();
  usePushPermissionPrompt();

  const handleTap = useEffectEvent((data) => {
    if (!data || !INSPECTING_ROLES.includes(member.role)) {
      return;
    }
    if (typeof data.orderId === "string") {
      onOpenOrder(data.orderId);
    } else if (typeof data.inspectionId === "string") {
      onOpenInspection(data.inspectionId);
    }
  });

  useEffect(() => {
    handleTap(notifications.takeLaunchTap());
    return notifications.subscribeToTaps((data) => handleTap(data));
  }, [notifications]);
}
