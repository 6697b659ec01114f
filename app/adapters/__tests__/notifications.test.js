import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

// jest-expo has no mock of this package's Android modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])('maps $status with canAskAgain $canAskAgain to $expected', async ({ expected, ...response }) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('counts a blocked channel as denied on Android', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  setNotificationChannelAsync.mockResolvedValue({
    importance: AndroidImportance.NONE,
  });

  expect(await notifications.getPermission()).toBe(
    Platform.select({ ios: 'granted', android: 'denied' }),
  );
});

test('schedules by local time on iOS and by instant on Android', async () => {
  const fireTime = new Date('2028-10-12T09:00');

  await notifications.scheduleNotification({ id: 'id', title: 'Title', body: 'Body', fireTime });

  const expectedTrigger = Platform.select({
    ios: { type: 'calendar', year: 2028, month: 10, day: 12, hour: 9, minute: 0 },
    android: { type: 'date', date: fireTime, channelId: 'reminders' },
  });
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(expectedTrigger);
});

test('rejects when the system refuses a notification', async () => {
  scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

  await expect(notifications.scheduleNotification({ id: 'id', fireTime: null })).rejects.toThrow(
    'Failed to schedule',
  );
});

test('reports and then clears the tap that launched the app', () => {
  const listener = jest.fn();
  getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'id' } },
  });

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['id']]);
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test('erases presented notifications as well as scheduled ones', async () => {
  await notifications.eraseNotifications();

  expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});
