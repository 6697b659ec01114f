import { randomUUID } from 'node:crypto';

import { failRequests, stallRequests } from './support/faults';
import { test } from './support/fixtures';

test('sign-in and onboarding', async ({ device, captureScreen }) => {
  await captureScreen('sign-in', 'Send code');

  await device.fillField('E-mail address', 'amara');
  await device.tapButton('Send code');
  await captureScreen('sign-in-invalid', 'Send code');

  await device.fillField('E-mail address', `${randomUUID().slice(0, 8)}@example.com`);
  await failRequests(device, '/auth/code', { status: 503, code: 'mail_unavailable' });
  await device.tapButton('Send code');
  await captureScreen('sign-in-failed', /could not send/);

  await device.page.unrouteAll();
  await device.tapButton('Send code');
  await captureScreen('code', 'Check your e-mail');

  await failRequests(device, '/auth/verify', { status: 401, code: 'invalid_code' });
  await device.fillField('Six-digit code', '000000');
  await captureScreen('code-invalid', 'Code invalid or expired');

  await device.page.unrouteAll();
  await device.goBack();
  await device.signIn();
  await captureScreen('onboarding-country', 'Coming soon');

  await device.tapButton('Continue');
  await device.chooseOption('Skilled Worker');
  await captureScreen('onboarding-visa', 'Which visa or status do you have now?');

  await device.tapButton('Continue');
  await device.tapButton('Continue');
  await captureScreen('onboarding-dates-invalid', 'What are your visa dates?');

  await device.pickDate('Start date', '2024-01-10');
  await device.pickDate('Expiry date', '2029-01-10');
  await device.tapButton('Continue');
  await captureScreen('onboarding-goal', 'What is your goal?');

  await device.chooseOption('Citizenship');
  await captureScreen('onboarding-citizenship', 'When did you come to live in the UK?');
});

test('an account that is loading, fails to load and has no route', async ({
  device,
  captureScreen,
}) => {
  await stallRequests(device, '/sync*');
  await device.signIn();
  await captureScreen('loading', 'Stayward');

  await failRequests(device, '/sync*', { status: 503, code: 'database_unavailable' });
  await device.page.reload();
  await captureScreen('load-failed', 'Retry');

  await device.page.unrouteAll();
  await device.page.reload();
  await device.tapButton('Back');
  await captureScreen('no-route', 'Set up your route');
});
