import { expect, test } from './support/fixtures';
import { addPartner, choosePathway } from './support/routeActions';

async function recordSharedExtension(device) {
  await device.pickDate('Start date', '2027-01-06');
  await device.pickDate('Expiry date', '2030-01-06');
  await device.getControl('switch', 'Amara Okafor').click();
  await device.tapButton('Save');
}

test.beforeEach(async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding({
    visa: 'Skilled Worker',
    startDate: '2024-01-10',
    expiryDate: '2027-01-20',
    goal: 'Settlement',
  });
  await choosePathway(device, 'I work in public service');
  await device.buyPremium();
  await addPartner(device, { startDate: '2024-01-10', expiryDate: '2027-01-20' });
  await device.getText('Amara Okafor').waitFor();
  await device.goBack();
});

test('"Include in application" decides whose fees are counted', async ({ device }) => {
  await device.openTab('Roadmap');
  await expect(device.getText('£20,632 for 2 people')).toBeVisible();

  await device.openTab('More');
  await device.tapButton(/^Family/);
  await device.getControl('switch', 'Include in application').click();
  await device.goBack();
  await device.openTab('Roadmap');

  await expect(device.getText('£10,316 for 1 person')).toBeVisible();
});

test('an extension goes from submitted to granted for the whole family', async ({ device }) => {
  await device.openTab('Home');
  await device.tapButton(/^Your application/);
  await device.chooseOption('Submitted');
  await device.pickDate('Date submitted', '2026-12-15');
  await device.tapButton('Save');
  await expect(device.getText('Permission continues')).toBeVisible();

  await device.tapButton(/^Your application/);
  await device.chooseOption('Decided');
  await device.tapButton('Continue');
  await recordSharedExtension(device);

  await expect(device.getText('Apply 13 Dec 2028 – 6 Jan 2030')).toBeVisible();
  await expect
    .poll(() => device.fetchServerRecords('dependant'))
    .toMatchObject([{ visaExpiry: '2030-01-06' }]);
});

test('deleting a shared grant restores the partner’s visa', async ({ device }) => {
  await device.tapButton(/^Visa history/);
  await device.tapButton('Record a new visa or status');
  await recordSharedExtension(device);
  await expect.poll(() => device.fetchServerRecords('visa')).toHaveLength(1);

  await device.tapButton('Delete current visa or status');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();

  await expect
    .poll(() => device.fetchServerRecords('dependant'))
    .toMatchObject([{ visaExpiry: '2027-01-20' }]);
});
