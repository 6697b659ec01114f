import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';

test('a family', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Family/);
  await captureScreen('list', 'Chidi Okafor');

  await device.tapButton(/How we worked it out/);
  await captureScreen('partner-eligibility', /^Chidi is eligible/);

  await device.goBack();
  await device.tapButton(/^Chidi Okafor/);
  await captureScreen('member', 'Passport number');

  await device.fillField('Passport number', '12');
  await device.tapButton('Save');
  await captureScreen('member-invalid', 'Passport number');

  await device.goBack();
  await captureScreen('discard', 'Discard your changes?');
});

test('no family', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.openTab('More');
  await device.tapButton(/^Family/);
  await captureScreen('empty', 'No family members yet');

  await device.tapButton('Add a family member');
  await captureScreen('new-member', 'Passport number');
});
