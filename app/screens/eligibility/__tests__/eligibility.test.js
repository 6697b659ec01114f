import { screen } from '@testing-library/react-native';

import { buildAbsence, buildApplication } from '../../../../test/builders';
import {
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function openEligibility(answers, absences = []) {
  await renderApp({ records: [buildApplication(answers), ...absences] });
  await openTab('More');
  await pressButton(/^Eligibility/);
}

test('explains each possible date while no pathway is chosen', async () => {
  await openEligibility();

  expect(await screen.findByText('+ 5 years')).toBeOnTheScreen();
  expect(screen.getByText('+ 10 years')).toBeOnTheScreen();
});

test('shows the discretionary date after a breach', async () => {
  const absence = buildAbsence({ exitDate: '2025-01-01', returnDate: '2025-07-11' });

  await openEligibility({ pathwayKey: 'work_public_service' }, [absence]);

  expect(await screen.findByText('Or 20 Jan 2029')).toBeOnTheScreen();
});

test('explains the citizenship stage on its own tab', async () => {
  await openEligibility({ goal: 'citizenship', pathwayKey: 'work_public_service' });

  await pressControl('tab', 'Citizenship');

  expect(await screen.findByText('Apply from 10 Jan 2030')).toBeOnTheScreen();
});

test('moves the dates with the planned switch', async () => {
  await openEligibility({ visaType: 'graduate', pathwayKey: 'work_public_service' });

  await pickDate('If you switch to a work visa on', '2027-06-01');

  expect(await screen.findByText('Apply 4 May 2032 – 1 Jun 2032')).toBeOnTheScreen();
});

test('rejects a switch after the visa expires', async () => {
  await openEligibility({ visaType: 'graduate' });

  await pickDate('If you switch to a work visa on', '2029-01-11');

  expect(await screen.findByText(/must apply to switch before/)).toBeOnTheScreen();
});
