import { requestPermission } from "./permissions";

/** A scheduled notification counts as delivered once the clock has reached its time. */
export function createFakeNotifications(state) {
  const isDelivered = ({ timeMs }) => timeMs <= state.nowMs;

  function removePending(id) {
    state.notifications = state.notifications.filter(
      (notification) => notification.id !== id || isDelivered(notification),
    );
  }

  function addNotification(notification) {
    removePending(notification.id);
    if (state.permissions.notifications === "granted") state.notifications.push(notification);
  }

  return {
    getPermission: async () => state.permissions.notifications,
    requestPermission: async () => requestPermission(state, "notifications"),
    present: async (notification) => addNotification({ ...notification, timeMs: state.nowMs }),
    async schedule(notification) {
      if (isDelivered(notification))
        throw new Error(`timeMs ${notification.timeMs} is in the past`);
      addNotification(notification);
    },
    cancel: async (id) => removePending(id),
    async cancelAll() {
      state.notifications = [];
    },

    listDelivered: () => state.notifications.filter(isDelivered),
    listPending: () => state.notifications.filter((notification) => !isDelivered(notification)),
  };
}
