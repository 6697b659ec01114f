import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
});

test('acceptance 11: a solicitor found by searching for Leeds appears under Saved', async ({
  device,
}) => {
  await device.openTab('More');
  await device.tapButton(/^Resources/);
  await device.openTab('Solicitors');
  await expect(device.getText('Manchester')).toBeVisible();

  await device.fillField('Search solicitors', 'Leeds');
  await expect(device.getText('Manchester')).toBeHidden();
  await device.tapButton('Save Example Immigration Law');
  await device.openTab('Saved');

  await expect(device.getText('Example Immigration Law')).toBeVisible();
  await expect
    .poll(() => device.fetchServerRecords('saved_item'))
    .toMatchObject([{ kind: 'solicitor', title: 'Example Immigration Law' }]);
});

test('a job is checked, tracked and then read offline', async ({ device }) => {
  await device.buyPremium();
  await device.openTab('Jobs');
  await device.fillField('Search jobs', 'kafka');
  await device.tapButton(/^Senior Data Engineer/);
  await expect(device.getText('Going rate: £55,000')).toBeVisible();
  await expect(device.getText('Example Analytics Ltd')).toBeVisible();

  await device.tapButton('Track');
  await expect.poll(() => device.fetchServerRecords('job_application')).toHaveLength(1);
  await device.setOffline(true);

  await expect(device.getText('This is your saved copy')).toBeVisible();
});

test('the sponsor check finds a company by a mistyped trading name', async ({ device }) => {
  await device.openTab('Jobs');
  await device.openTab('Sponsors');

  await device.fillField('Search sponsors', 'mock maels');

  await expect(device.getText('Specimen Foods Ltd t/a Mock Meals')).toBeVisible();
});
