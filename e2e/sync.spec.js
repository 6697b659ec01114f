import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

async function openFirstStep(device) {
  await device.tapButton(/^Next: Save your visa records/);
  return device.getControl('checkbox', 'Current passport');
}

async function countServerTicks(device) {
  return (await device.fetchServerRecords('requirement')).filter(({ done }) => done).length;
}

test('a second device shows the same route and tick', async ({ device, openDevice }) => {
  const email = await device.signIn();
  await device.completeOnboarding();
  await (await openFirstStep(device)).click();
  await expect.poll(() => countServerTicks(device)).toBe(1);
  const secondDevice = await openDevice();

  await secondDevice.signIn(email);

  await expect(await openFirstStep(secondDevice)).toBeChecked();
});

test('a tick made without the server survives a restart and then syncs', async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.page.route(`${API_URL}/**`, (route) => route.abort());
  await (await openFirstStep(device)).click();
  await device.getText('Waiting to sync').waitFor();

  await device.page.reload();
  await expect(await openFirstStep(device)).toBeChecked();
  await device.page.unrouteAll();

  await expect.poll(() => countServerTicks(device)).toBe(1);
});

test('a tick appears on a second device that is already open', async ({ device, openDevice }) => {
  const email = await device.signIn();
  await device.completeOnboarding();
  const checkbox = await openFirstStep(device);
  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  const secondCheckbox = await openFirstStep(secondDevice);
  await expect(secondCheckbox).not.toBeChecked();

  await checkbox.click();

  await expect(secondCheckbox).toBeChecked();
});
