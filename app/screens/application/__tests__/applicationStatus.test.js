import { screen } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { pickDate, pressButton, pressControl, renderApp } from '../../../../test/renderApp';

const EXPIRED = { visaExpiry: '2026-12-01' };
const PENDING = {
  ...EXPIRED,
  status: 'submitted',
  submissionKind: 'extension',
  submittedDate: '2026-11-20',
};

const renderDashboard = (answers) => renderApp({ records: [buildApplication(answers)] });

test('an expired visa has its own state', async () => {
  await renderDashboard(EXPIRED);

  expect(screen.getByText('days since it expired')).toBeOnTheScreen();
});

test('an application sent before expiry replaces the countdown', async () => {
  await renderDashboard(EXPIRED);
  await pressButton(/I have applied/);

  await pickDate('Date submitted', '2026-11-20');
  await pressButton('Save');

  expect(await screen.findByText('Permission continues')).toBeOnTheScreen();
});

test('an application sent after expiry does not continue permission', async () => {
  await renderDashboard({ ...PENDING, submittedDate: '2026-12-02' });

  expect(screen.getByText('You applied after your visa expired.')).toBeOnTheScreen();
});

test('a settlement application before its first day gets a warning', async () => {
  await renderDashboard({ ...PENDING, submissionKind: 'settlement' });

  expect(screen.getByText('You may have applied too early.')).toBeOnTheScreen();
});

test('a refusal points to advice', async () => {
  await renderDashboard(PENDING);
  await pressButton(/^Your application/);

  await pressControl('radio', /Decided/);
  await pressControl('tab', 'Refused');
  await pressButton('Save');

  expect(await screen.findByText('Your application was refused.')).toBeOnTheScreen();
});

test('a submitted switch requires the new visa', async () => {
  await renderDashboard({ ...EXPIRED, visaType: 'student' });
  await pressButton(/I have applied/);

  await pickDate('Date submitted', '2026-11-20');
  await pressButton('Save');

  expect(await screen.findByText('Choose your new visa.')).toBeOnTheScreen();
});

test('a grant continues to its own form without a question about changes', async () => {
  await renderDashboard(PENDING);
  await pressButton(/^Your application/);
  await pressControl('radio', /Decided/);

  await pressButton('Continue');

  expect(await screen.findByText('What were you granted?')).toBeOnTheScreen();
});
