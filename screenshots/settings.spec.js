import { failRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';

test('settings and app lock', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await captureScreen('more', 'Settings');

  await device.tapButton(/^Settings/);
  await captureScreen('main', 'Remind me about');

  await device.tapButton(/^What is stored and where/);
  await captureScreen('stored-data', 'On this phone');

  await device.goBack();
  await device.tapButton('Delete account');
  await captureScreen('delete-account', 'Delete my account');

  await device.goBack();
  await device.tapButton('Sign out');
  await captureScreen('sign-out', 'Sign out?');

  await device.tapButton('Close');
  device.page.once('dialog', (dialog) => dialog.accept());
  await device.getControl('switch', /^App lock/).click();
  await device.goBack();
  await device.page.reload();
  await captureScreen('locked', 'Stayward is locked');

  await device.tapButton('Sign out instead');
  await captureScreen('locked-sign-out', 'Sign out?');
});

test('no reminders', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.tapButton('Back');
  await device.tapButton('Reminders');
  await captureScreen('reminders-empty', 'No reminders');
});

test('a change that the server refuses', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.tapButton(/^Next: /);
  await failRequests(device, '/records{,/**}', { status: 403, code: 'record_limit_exceeded' });
  await device.getControl('checkbox', 'Current passport').click();
  await captureScreen('refused-row', 'Discard');

  await device.goBack();
  await device.tapButton(/could not be synced/);
  await captureScreen('refused-changes', 'Not synced');
});
