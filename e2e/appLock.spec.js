import { expect, test } from './support/fixtures';

test('app lock holds after a restart until the user authenticates', async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.openTab('More');
  await device.tapButton(/^Settings/);
  device.page.once('dialog', (dialog) => dialog.accept());
  await device.getControl('switch', /^App lock/).click();
  await expect(device.getControl('switch', /^App lock/)).toBeChecked();
  await device.goBack();

  const prompt = device.page.waitForEvent('dialog');
  await device.page.reload({ waitUntil: 'commit' });
  await (await prompt).dismiss();
  await expect(device.getText('Stayward is locked')).toBeVisible();
  device.page.once('dialog', (dialog) => dialog.accept());
  await device.tapButton('Unlock');

  await expect(device.getControl('heading', 'Home')).toBeVisible();
});
