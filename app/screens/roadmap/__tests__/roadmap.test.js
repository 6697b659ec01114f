import { screen } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { openTab, renderApp } from '../../../../test/renderApp';

async function openRoadmap(answers, options) {
  await renderApp({ records: [buildApplication(answers)], ...options });
  await openTab('Roadmap');
}

test('locks the third step for a free user', async () => {
  await openRoadmap();

  expect(await screen.findByLabelText(/^Step 3.*Unlock with Premium/)).toBeOnTheScreen();
});

test('shows a free user the date of a locked application', async () => {
  await openRoadmap({ pathwayKey: 'work_high_salary' });

  expect(
    await screen.findByLabelText(/^Step 5.*Apply 13 Dec 2028 – 10 Jan 2029/),
  ).toBeOnTheScreen();
});

test('dates the third step for a premium user', async () => {
  await openRoadmap({}, { isPremium: true });

  expect(await screen.findByLabelText(/^Step 3.*Due 10 Jul 2028/)).toBeOnTheScreen();
});

test('says that an extension is overdue', async () => {
  await openRoadmap({ visaExpiry: '2026-12-01' });

  expect(await screen.findByLabelText(/Extend your visa. Was due 1 Dec 2026/)).toBeOnTheScreen();
});
