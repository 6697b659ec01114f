import { expect, test } from './support/fixtures';

const DELETION_NOTICE = /^Your account has been deleted/;

async function deleteAccount(device) {
  await device.openTab('More');
  await device.tapButton(/^Settings/);
  await device.tapButton('Delete account');
  await device.fillField('Type DELETE to confirm', 'DELETE');
  await device.tapButton('Delete my account');
}

test('acceptance 12: deleting the account signs out, and signing in again shows Onboarding', async ({
  device,
}) => {
  const email = await device.signIn();
  await device.completeOnboarding();

  await deleteAccount(device);
  await expect(device.getText(DELETION_NOTICE)).toBeVisible();
  await device.signIn(email);

  await expect(device.getText('Where are you planning to stay?')).toBeVisible();
  expect(await device.fetchServerRecords('application')).toEqual([]);
});

test('deleting the account signs out and wipes a second device', async ({ device, openDevice }) => {
  const email = await device.signIn();
  await device.completeOnboarding();
  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  await secondDevice.getControl('tab', 'Home').waitFor();

  await deleteAccount(device);

  await expect(secondDevice.getText(DELETION_NOTICE)).toBeVisible();
  const storageKeys = await secondDevice.page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => /^(stayward|secure-store)\//.test(key))).toEqual([]);
});
