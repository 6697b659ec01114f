import { readFile } from 'node:fs/promises';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

async function setUpRoute(device) {
  const email = await device.signIn();
  await device.completeOnboarding();
  await expect.poll(() => device.fetchServerRecords('reminder')).not.toEqual([]);
  return email;
}

async function listScheduled({ page }, titlePrefix = '') {
  const schedule = await page.evaluate(() => sessionStorage.getItem('notifications/schedule'));
  return Object.values(JSON.parse(schedule) ?? {}).filter(({ title }) =>
    title.startsWith(titlePrefix),
  );
}

async function listExpiryTimes(device) {
  return (await listScheduled(device, 'Your visa expires')).map(({ fireTime }) => fireTime).sort();
}

async function putReminder(device, reminder) {
  await device.page.request.put(`${API_URL}/records/reminder/${reminder.id}`, {
    headers: await device.getAuthHeaders(),
    data: reminder,
    failOnStatusCode: true,
  });
}

test('each phone schedules 09:00 in its own time zone, across a clock change', async ({
  device,
  openDevice,
}) => {
  const email = await setUpRoute(device);
  const tokyoDevice = await openDevice({ timezoneId: 'Asia/Tokyo' });

  await tokyoDevice.signIn(email);

  await expect
    .poll(() => listExpiryTimes(tokyoDevice))
    .toEqual(['2028-10-12T00:00:00.000Z', '2028-12-11T00:00:00.000Z', '2029-01-03T00:00:00.000Z']);
  await expect
    .poll(() => listExpiryTimes(device))
    .toEqual(['2028-10-12T08:00:00.000Z', '2028-12-11T09:00:00.000Z', '2029-01-03T09:00:00.000Z']);
  const reminders = await device.fetchServerRecords('reminder');
  expect(reminders.filter(({ kind }) => kind === 'expiry')).toHaveLength(3);
});

test('a reminder that the server sends appears on the bell', async ({ device }) => {
  await setUpRoute(device);
  const [reminder] = await device.fetchServerRecords('reminder');
  const now = new Date().toISOString();

  await putReminder(device, { ...reminder, fireAt: now, updatedAt: now });

  await device.tapButton(/^Reminders, \d+ new/);
  await device.tapButton('Mark all as read');
  await device.goBack();
  await expect(device.getControl('button', 'Reminders')).toBeVisible();
});

test('a tap that starts the app opens the step’s checklist', async ({ device }) => {
  await setUpRoute(device);
  const [{ id }] = await listScheduled(device, 'Build your work record');

  await device.page.goto(`${device.page.url()}&notification=${id}`);

  await expect(device.getControl('heading', 'Build your work record')).toBeVisible();
});

test('a denied permission shows the banner, also after a restart', async ({ device }) => {
  await device.page.evaluate(() =>
    sessionStorage.setItem('notifications/permission', 'requestable'),
  );
  await setUpRoute(device);
  device.page.once('dialog', (dialog) => dialog.dismiss());

  await device.tapButton('Turn on reminders');

  await expect(device.getControl('button', /Open settings/)).toBeVisible();
  await device.page.reload();
  await expect(device.getControl('button', /Open settings/)).toBeVisible();
});

test('the calendar file holds the visa’s expiry', async ({ device }) => {
  await setUpRoute(device);
  await device.openTab('Roadmap');

  const { path } = await device.shareFile('Add dates to calendar');

  expect(await readFile(path, 'utf8')).toContain(
    'DTSTART;VALUE=DATE:20290110\r\nDTEND;VALUE=DATE:20290111\r\nSUMMARY:Your visa expires',
  );
});

test.describe('Settings', () => {
  test.beforeEach(async ({ device }) => {
    await setUpRoute(device);
    await device.openTab('More');
    await device.tapButton(/^Settings/);
  });

  test('a changed lead time reschedules the notifications', async ({ device }) => {
    for (const name of ['1 day', '90 days', '30 days']) {
      await device.getControl('checkbox', name).click();
    }

    await expect
      .poll(() => listExpiryTimes(device))
      .toEqual(['2029-01-03T09:00:00.000Z', '2029-01-09T09:00:00.000Z']);
  });

  test('signing out erases the notifications', async ({ device }) => {
    await device.tapButton('Sign out');
    await device.tapButton('Sign out of this phone');

    await expect.poll(() => listScheduled(device)).toEqual([]);
  });
});
