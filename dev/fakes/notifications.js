import { createEmitter } from "../../utils/emitter";
import { createFakePermission } from "./permission";

export function createFakeNotifications({ deviceId, hasPushToken = true }) {
  const taps = createEmitter();
  const remindersById = new Map();
  let launchTap = null;

  return {
    ...createFakePermission(),
    getPushToken: async () => (hasPushToken ? `ExponentPushToken[${deviceId}]` : null),
    subscribeToTaps: taps.subscribe,
    takeLaunchTap() {
      const data = launchTap;
      launchTap = null;
      return data;
    },
    async scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      remindersById.delete(id);
    },
    async clearNotifications() {
      remindersById.clear();
    },

    tapNotification: taps.emit,
    setLaunchTap(data) {
      launchTap = data;
    },
    getReminders: () => [...remindersById.values()],
  };
}
