import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildApplication } from '../../../../test/builders';
import {
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function chooseVisa(name) {
  await renderApp();
  await pressButton('Continue');
  await pressControl('radio', name);
  await pressButton('Continue');
}

async function chooseGoalWithIlr(goalName) {
  await chooseVisa(/^Indefinite leave/);
  await pickDate('Date granted', '2026-03-10');
  await pressButton('Continue');
  await pressControl('radio', goalName);
  await pressButton('Build my route');
}

test('refuses an expiry date before the start date', async () => {
  await chooseVisa(/^Skilled Worker/);
  await pickDate('Start date', '2024-01-10');

  await pickDate('Expiry date', '2023-01-10');

  expect(
    await screen.findByText('The expiry date must be after the start date.'),
  ).toBeOnTheScreen();
});

test('shows the finished state for a goal that is already reached', async () => {
  await chooseGoalWithIlr(/^Settlement/);

  expect(await screen.findByText('You have reached your goal')).toBeOnTheScreen();
});

test('requires the start of residence for a citizenship goal', async () => {
  await chooseGoalWithIlr(/^Citizenship/);

  expect(await screen.findByText('Choose the date.')).toBeOnTheScreen();
});

test('offers set-up on the Dashboard after leaving without a route', async () => {
  await renderApp();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Set up your route' })).toBeOnTheScreen();
});

describe('the second page of a correction', () => {
  let adapters, backListeners;

  /** Calls the newest listener first, until one handles the press, as Android does. */
  const pressHardwareBack = () =>
    act(async () => [...backListeners].findLast((listener) => listener()));

  beforeEach(async () => {
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    ({ adapters } = await renderApp({ records: [buildApplication()] }));
    await openTab('More');
    await pressButton(/^Your route/);
    await pressButton('Continue');
  });

  test('asks before discarding an edit', async () => {
    await pressControl('radio', /^Student/);

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('returns to the first page on the hardware back button', async () => {
    await pressHardwareBack();

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  test('leaves the hardware back button to a screen that a notification opened', async () => {
    await act(async () => adapters.notifications.tapNotification('deleted-reminder'));

    await pressHardwareBack();

    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });
});
