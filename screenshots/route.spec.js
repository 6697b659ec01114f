import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { addEarlierVisa, recordSettlement } from '../e2e/support/routeActions';

test('a route in progress', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await captureScreen('home', 'Readiness');

  await device.tapButton(/^Eligible on/);
  await captureScreen('eligibility', 'How we worked it out');

  await device.goBack();
  await device.tapButton(/^Reminders/);
  await captureScreen('reminders', 'Reminders');

  await device.goBack();
  await device.openTab('Roadmap');
  await captureScreen('roadmap', 'Next step');

  await device.tapButton(/^Costs still to come/);
  await captureScreen('costs', 'Costs still to come');
});

test('visa history and application status', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Visa history/);
  await captureScreen('visa-history', 'Current');

  await device.tapButton('Add an earlier visa');
  await captureScreen('earlier-visa', 'Visa type');

  await device.tapButton(/^Visa type:/);
  await captureScreen('visa-type-sheet', 'Graduate');

  await device.tapButton('Close');
  await device.goBack();
  await device.tapButton('Record a new visa or status');
  await captureScreen('grant', 'What were you granted?');

  await device.goBack();
  await device.goBack();
  await device.openTab('Home');
  await device.tapButton(/^Your application/);
  await device.chooseOption('Submitted');
  await captureScreen('application-status', 'Date submitted');

  await device.pickDate('Date submitted', '2027-01-05');
  await device.chooseOption('Decided');
  await device.openTab('Refused');
  await captureScreen('application-decided', 'Granted');

  await device.tapButton('Save');
  await captureScreen('home-refused', 'Your application was refused.');
});

test('a gap between visas, and a correction to the route', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.openTab('More');
  await device.tapButton(/^Visa history/);
  await addEarlierVisa(device, {
    visa: 'Skilled Worker',
    startDate: '2022-12-01',
    expiryDate: '2023-12-01',
  });
  await captureScreen('visa-gap', /^Gap of/);

  await device.tapButton(/^Skilled Worker.*2029/);
  await device.tapButton('Continue');
  await device.tapButton('Continue');
  await captureScreen('correction', 'What are your visa dates?');
});

test('a route that needs a switch of visa', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding({
    visa: 'Graduate',
    startDate: '2026-02-01',
    expiryDate: '2028-02-01',
    goal: 'Settlement',
  });
  await device.tapButton(/^Earliest eligibility/);
  await captureScreen('eligibility-switch', 'If you switch to a work visa on');

  await device.goBack();
  await device.openTab('Roadmap');
  await device.tapButton(/^Costs still to come/);
  await captureScreen('costs-next-visa', 'Health and Care visa');
});

test('a route whose path is not chosen', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await captureScreen('home-two-dates', 'Find out which is yours');

  await device.tapButton('Find out which is yours');
  await captureScreen('pathway', 'Not sure yet');
});

test('a visa that expires soon, offline and without notifications', async ({
  device,
  openAccount,
  captureScreen,
}) => {
  await device.page.evaluate(() =>
    sessionStorage.setItem('notifications/permission', 'requestable'),
  );
  await openAccount(seedBareAccount({ elapsedDays: 1760 }));
  await captureScreen('notification-request', 'Do not miss a deadline');

  device.page.once('dialog', (dialog) => dialog.dismiss());
  await device.tapButton('Turn on reminders');
  await device.setOffline(true);
  await captureScreen('home-expiring', 'Expires soon');
});

test('a visa in its last 30 days', async ({ openAccount, captureScreen }) => {
  await openAccount(seedBareAccount({ elapsedDays: 1800 }));
  await captureScreen('home-urgent', 'Act now');
});

test('an expired visa', async ({ openAccount, captureScreen }) => {
  await openAccount(seedBareAccount({ elapsedDays: 1835 }));
  await captureScreen('home-expired', 'I have applied');
});

test('a goal that has been reached', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.tapButton(/^Next: /);
  await device.getControl('checkbox', 'Current passport').click();
  await device.goBack();
  await recordSettlement(device, '2026-11-02');
  await device.page.reload();
  await captureScreen('home-settled', 'You have reached your goal');

  await device.openTab('Roadmap');
  await captureScreen('roadmap-settled', 'Earlier steps');
});
