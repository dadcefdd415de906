import * as Notifications from "expo-notifications";

import { AppError } from "../../domain/errors";
import { convertToPermissionStatus } from "./permissionStatus";

// The server's push messages name ORDER_CHANNEL_ID.
const ORDER_CHANNEL_ID = "orders";
const REMINDER_CHANNEL_ID = "reminders";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Does nothing on iOS. Android shows the permission prompt only after a channel exists. */
async function createChannels() {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(ORDER_CHANNEL_ID, {
    name: "Order updates",
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: "Pump timers",
    importance,
  });
}

async function getPermission() {
  return convertToPermissionStatus(await Notifications.getPermissionsAsync());
}

/** Returns the data of a tapped notification, and clears the tap so that it is handled once. */
function consumeResponse(response) {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data;
}

function subscribeToTaps(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
    listener(consumeResponse(response)),
  );
  return () => subscription.remove();
}

function takeLaunchTap() {
  const response = Notifications.getLastNotificationResponse();
  return response ? consumeResponse(response) : null;
}

/** Replaces any reminder with the same `id`. `at` is an ISO instant or epoch milliseconds. */
async function scheduleReminder({ id, at, title, body, data }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createNotificationService({ pushProjectId, reportError }) {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const channelCreation = createChannels().catch(reportError);

  async function requestPermission() {
    await channelCreation;
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? "granted" : "denied";
  }

  /** Resolves to null in a build without `pushProjectId`. */
  async function getPushToken() {
    if (!pushProjectId) {
      return null;
    }
    try {
      const token = await Notifications.getExpoPushTokenAsync({ projectId: pushProjectId });
      return token.data;
    } catch (cause) {
      const code = cause.code === "ERR_NOTIFICATIONS_NETWORK_ERROR" ? "unavailable" : "unknown";
      throw new AppError(`Getting a push token failed: ${cause.message}`, { code, cause });
    }
  }

  return {
    getPermission,
    requestPermission,
    getPushToken,
    subscribeToTaps,
    takeLaunchTap,
    scheduleReminder,
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    clearNotifications,
  };
}
