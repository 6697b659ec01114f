import { render, screen } from '@testing-library/react-native';

import { createClockFake } from '../../../../test/adapters-fake';
import { mockAppState } from '../../../../test/appState';
import { buildApplication } from '../../../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { createApp } from '../../../App';
import { AppError } from '../../../services/AppError';

let adapters, App, setAppState;

beforeEach(async () => {
  setAppState = mockAppState();
  ({ adapters, App } = await renderApp({ records: [buildApplication()] }));
  await openTab('More');
  await pressButton(/^Settings/);
  await pressControl('switch', /^App lock/);
  adapters.deviceLock.authenticateUser.mockResolvedValue(false);
});

async function stayInBackground(durationMs) {
  await setAppState('background');
  Object.assign(adapters.clock, createClockFake(durationMs));
  await setAppState('active');
}

const querySettings = () => screen.queryByText('Remind me about');

test('hides the preview in the app switcher', async () => {
  await setAppState('inactive');

  expect(adapters.deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true);
  expect(querySettings()).toBeNull();
});

test('stays unlocked within the grace period', async () => {
  await stayInBackground(20_000);

  expect(querySettings()).toBeOnTheScreen();
});

test.each([60_000, -60_000])(
  'locks when the clock moves %d ms in the background',
  async (durationMs) => {
    await stayInBackground(durationMs);

    expect(screen.getByText('Stayward is locked')).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  },
);

test('returns to the same screen after unlocking', async () => {
  await stayInBackground(60_000);
  adapters.deviceLock.authenticateUser.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(querySettings()).toBeOnTheScreen();
});

test('starts locked after a restart', async () => {
  await screen.unmount();
  const RestartedApp = createApp(adapters);

  await render(<RestartedApp />);

  expect(await screen.findByText('Stayward is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
});

test('locks when Android recreates the activity', async () => {
  await screen.unmount();

  await render(<App />);

  expect(screen.getByText('Stayward is locked')).toBeOnTheScreen();
});

test('turns itself off when the phone no longer has a passcode', async () => {
  adapters.deviceLock.isEnrolled.mockResolvedValue(false);

  await stayInBackground(60_000);

  expect(await screen.findByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});

test('lets the user sign out when authentication fails', async () => {
  adapters.deviceLock.authenticateUser.mockRejectedValue(new AppError('unlock_failed', 'lockout'));
  await stayInBackground(60_000);
  await screen.findByText(/could not confirm that it is you/);

  await pressButton('Sign out instead');
  await pressButton('Sign out of this phone');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
