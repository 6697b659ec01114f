import { act, screen, waitFor } from '@testing-library/react-native';

import { mockAppState } from '../../../../test/appState';
import {
  buildAbsence,
  buildApplication,
  buildDependant,
  buildRecord,
} from '../../../../test/builders';
import { createNotificationsFake } from '../../../../test/notifications-fake';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

const BANNER_TEXT = 'Notifications are off, so you may miss a deadline.';
const DUE_REMINDER = buildRecord('reminder', {
  kind: 'deadline',
  title: 'Last day to apply',
  fireAt: '2027-01-07T09:00:00Z',
  fireDate: '2027-01-07',
  eventDate: '2027-01-14',
  personId: 'self',
  targetId: 'settlement',
  read: false,
  sent: true,
});

function renderHome(notifications = createNotificationsFake()) {
  return renderApp({ records: [buildApplication(), DUE_REMINDER], adapters: { notifications } });
}

test('the bell counts a due reminder until it is read', async () => {
  await renderHome();
  await pressButton('Reminders, 1 new');
  expect(await screen.findByText('New')).toBeOnTheScreen();

  await pressButton('Mark all as read');

  expect(screen.queryByText('New')).toBeNull();
});

test('lists a future reminder under the day on which it fires', async () => {
  await renderHome();

  await pressButton(/^Reminders/);

  expect(await screen.findByText('We remind you on 12 Oct 2028')).toBeOnTheScreen();
});

test('a tap on a step’s notification opens its checklist', async () => {
  const { notifications } = (await renderHome()).adapters;
  const { id } = notifications.listScheduled().find(({ title }) => title.startsWith('Build your'));

  await act(async () => notifications.tapNotification(id));

  expect(await screen.findByRole('button', { name: 'Add your own item' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the reminder’s screen', async () => {
  const notifications = createNotificationsFake();
  notifications.tapNotification(DUE_REMINDER.id);

  await renderHome(notifications);

  expect(await screen.findByRole('button', { name: /^Your path/ })).toBeOnTheScreen();
});

test.each([
  { title: 'Amara Okafor’s passport expires', expectedText: 'Include in application' },
  { title: 'Amara Okafor is close to the limit', expectedText: '150 days' },
])('a tap on "$title" opens that person’s details', async ({ title, expectedText }) => {
  const dependant = buildDependant();
  const trip = buildAbsence({
    personId: dependant.id,
    exitDate: '2026-01-01',
    returnDate: '2026-06-01',
  });
  const { adapters } = await renderApp({
    records: [buildApplication(), dependant, trip],
    isPremium: true,
  });
  const { id } = adapters.notifications
    .listScheduled()
    .find((notification) => notification.title.startsWith(title));

  await act(async () => adapters.notifications.tapNotification(id));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a tap on a withdrawn reminder opens the list', async () => {
  const { adapters } = await renderHome();

  await act(async () => adapters.notifications.tapNotification('withdrawn'));

  expect(await screen.findByRole('button', { name: 'Reminder settings' })).toBeOnTheScreen();
});

test('schedules the reminders once permission is granted', async () => {
  const notifications = createNotificationsFake({ permission: 'requestable' });
  await renderHome(notifications);

  await pressButton('Turn on reminders');

  await waitFor(() => expect(notifications.listScheduled()).not.toEqual([]));
});

test('links to the device settings after a denial that Android would let it repeat', async () => {
  const { adapters } = await renderHome(
    createNotificationsFake({ permission: 'requestable', requestResult: 'requestable' }),
  );
  await pressButton('Turn on reminders');

  await pressButton(/Open settings/);

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

test('offers the request on the banner after "Not now"', async () => {
  await renderHome(createNotificationsFake({ permission: 'requestable' }));
  await pressButton('Not now');

  await pressButton(/Turn on/);

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});

test('removes the banner on return from the device settings', async () => {
  const setAppState = mockAppState();
  const { adapters } = await renderHome(createNotificationsFake({ permission: 'denied' }));
  await screen.findByText(BANNER_TEXT);

  adapters.notifications.permission = 'granted';
  await setAppState('active');

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});

test('reports a failure to schedule', async () => {
  const scheduleNotification = jest.fn().mockRejectedValue(new Error('alarm limit reached'));

  await renderHome({ ...createNotificationsFake(), scheduleNotification });

  expect(await screen.findByText(/could not set your reminders/)).toBeOnTheScreen();
});

test('shares a calendar file from the Roadmap', async () => {
  const { adapters } = await renderHome();
  await openTab('Roadmap');

  await pressButton('Add dates to calendar');

  expect(adapters.share.shareCalendarFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
});
