import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import toPermission from "./toPermission";

const CHANNEL_ID = "visits";

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Visits and reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    showBadge: false,
  });
}

async function submitRequest({ id, title, body }, trigger) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export default function createNotifications() {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel();
      return toPermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } }),
      );
    },

    async present(notification) {
      await submitRequest(notification, {});
    },

    async schedule({ timeMs, ...notification }) {
      await submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
