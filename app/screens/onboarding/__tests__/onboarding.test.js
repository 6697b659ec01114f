import { screen } from '@testing-library/react-native';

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

test('asks before discarding a correction to the route', async () => {
  await renderApp({ records: [buildApplication()] });
  await openTab('More');
  await pressButton(/^Your route/);
  await pressButton('Continue');
  await pressControl('radio', /^Student/);

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
