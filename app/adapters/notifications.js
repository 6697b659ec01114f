import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is open is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** @typedef {'granted' | 'requestable' | 'denied'} NotificationPermission */

export const notifications = {
  /** @returns {Promise<NotificationPermission>} */
  async getPermission() {
    const channel = await ensureChannel();
    const { status, canAskAgain } = await getPermissionsAsync();
    // Android 13 reports `denied` before the first request too.
    if (status !== 'granted') return canAskAgain ? 'requestable' : 'denied';
    return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
  },

  async requestPermission() {
    await ensureChannel();
    await requestPermissionsAsync();
  },

  async listScheduledIds() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** Replaces a scheduled notification with the same id. A null fireTime presents it at once. */
  scheduleNotification: ({ id, title, body, fireTime }) =>
    scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: Platform.OS === 'ios' ? toIosTrigger(fireTime) : toAndroidTrigger(fireTime),
    }),

  cancelNotification: (id) => cancelScheduledNotificationAsync(id),

  /** Removes scheduled and presented notifications, and a tap that was not handled. */
  async eraseNotifications() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
    clearLastNotificationResponse();
  },

  /**
   * Calls listener with the id of each tapped notification, starting with the one that launched the
   * app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const unhandledResponse = getLastNotificationResponse();
    if (unhandledResponse) handleResponse(unhandledResponse);
    return () => subscription.remove();
  },
};

/** Resolves to the Android channel, with the importance that the user has given it. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Visa expiry, days to apply, steps and days outside the UK',
    importance: AndroidImportance.HIGH,
  });
}

/** A calendar trigger without a time zone follows the phone's, also while the app is closed. */
function toIosTrigger(fireTime) {
  if (!fireTime) return null;
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: fireTime.getFullYear(),
    month: fireTime.getMonth() + 1,
    day: fireTime.getDate(),
    hour: fireTime.getHours(),
    minute: fireTime.getMinutes(),
  };
}

function toAndroidTrigger(fireTime) {
  if (!fireTime) return { channelId: CHANNEL_ID };
  const type = SchedulableTriggerInputTypes.DATE;
  return { type, date: fireTime, channelId: CHANNEL_ID };
}
