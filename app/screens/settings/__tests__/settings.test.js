import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../../test/renderApp';

let server, adapters;

beforeEach(async () => {
  ({ server, adapters } = await renderApp({ records: [buildApplication()] }));
  await openTab('More');
  await pressButton(/^Settings/);
});

test('cancels the notifications of a kind that is turned off', async () => {
  await pressControl('switch', /^Visa expiry/);

  const isExpiry = ({ title }) => title.startsWith('Your visa expires');
  await waitFor(() => expect(adapters.notifications.listScheduled().filter(isExpiry)).toEqual([]));
});

test('keeps the last lead time', async () => {
  for (const name of ['90 days', '30 days', '7 days']) await pressControl('checkbox', name);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('7 days');
});

test('syncs the choice of e-mail reminders', async () => {
  await pressControl('switch', /^E-mail reminders/);

  await waitFor(() =>
    expect(server.listRecords('reminder_settings')).toMatchObject([{ emailEnabled: true }]),
  );
});

test('refuses app lock on a phone without a passcode', async () => {
  adapters.deviceLock.isEnrolled.mockResolvedValue(false);

  await pressControl('switch', /^App lock/);

  expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
});

test('leaves app lock off when authentication is cancelled', async () => {
  adapters.deviceLock.authenticateUser.mockResolvedValue(false);

  await pressControl('switch', /^App lock/);

  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});

test('says when there is no purchase to restore', async () => {
  await pressButton('Restore purchase');

  expect(await screen.findByText(/no active purchase/)).toBeOnTheScreen();
});

test('signs out after confirmation', async () => {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
