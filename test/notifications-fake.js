/** requestResult is the permission after the user has answered the system's prompt. */
export function createNotificationsFake({
  permission = 'granted',
  requestResult = 'granted',
} = {}) {
  const scheduled = new Map();
  let tapListener = null;
  let unhandledTapId = null;

  const notifications = {
    permission,
    listScheduled: () => [...scheduled.values()],
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else unhandledTapId = id;
    },

    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = requestResult;
    },
    listScheduledIds: async () => [...scheduled.keys()],
    scheduleNotification: async (notification) => scheduled.set(notification.id, notification),
    cancelNotification: async (id) => scheduled.delete(id),
    eraseNotifications: async () => scheduled.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTapId) listener(unhandledTapId);
      unhandledTapId = null;
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}
