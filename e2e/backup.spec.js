import { readFileSync } from 'node:fs';

import { decryptBackup } from '../test/decryptBackup';
import {
  confirmRestore,
  createBackup,
  createEmptyAccount,
  FIXTURE_PATH,
  openBackupFile,
  PASSWORD,
  restoreBackup,
} from './support/backups';
import { expect, test } from './support/fixtures';
import { addTrip } from './support/trips';

/** Reads a backup without the fields that the server assigns on a restore. */
function readPortableData(path) {
  const { manifest, contents } = decryptBackup(readFileSync(path), PASSWORD);
  const entries = manifest.records.map(({ updatedAt, storageKey, sent, ...record }) => [
    `${record.type}/${record.id}`,
    record.type === 'attachment'
      ? { ...record, content: contents.shift().toString('base64') }
      : record,
  ]);
  return Object.fromEntries(entries);
}

async function createAccountWithTrip(device) {
  const email = await device.signIn();
  await device.completeOnboarding();
  await device.buyPremium();
  await device.openTab('Absences');
  await addTrip(device, '2025-03-01', '2025-03-10', 'Ghana');
  await expect.poll(() => device.fetchServerRecords('absence')).toHaveLength(1);
  return email;
}

test('acceptance 8: device A’s backup restores on device B, and a wrong password changes nothing', async ({
  device: deviceA,
  openDevice,
}) => {
  const email = await createAccountWithTrip(deviceA);
  const path = await createBackup(deviceA);
  await deviceA.openTab('Absences');
  await addTrip(deviceA, '2025-06-01', '2025-06-10', 'Spain');
  await expect.poll(() => deviceA.fetchServerRecords('absence')).toHaveLength(2);
  const deviceB = await openDevice();
  await deviceB.signIn(email);

  await restoreBackup(deviceB, path);

  for (const device of [deviceB, deviceA]) {
    await device.openTab('Absences');
    await expect(device.getText('Ghana')).toBeVisible();
    await expect(device.getText('Spain')).toBeHidden();
  }
  expect(readPortableData(await createBackup(deviceB))).toEqual(readPortableData(path));

  await addTrip(deviceA, '2025-06-01', '2025-06-10', 'Spain');
  await expect.poll(() => deviceB.fetchServerRecords('absence')).toHaveLength(2);
  const expectedTrips = await deviceB.fetchServerRecords('absence');

  await openBackupFile(deviceB, path, 'wronghorse11');

  await expect(deviceB.getText('Cannot decrypt')).toBeVisible();
  expect(await deviceB.fetchServerRecords('absence')).toEqual(expectedTrips);
});

test('the version 1 fixture restores into another account with every record and file', async ({
  device,
}) => {
  await createEmptyAccount(device);

  await restoreBackup(device, FIXTURE_PATH);

  // The app plans steps and reminders again from today's content.
  const expectedEntries = Object.entries(readPortableData(FIXTURE_PATH)).filter(
    ([, { type }]) => type !== 'route_step' && type !== 'reminder',
  );
  expect(readPortableData(await createBackup(device))).toMatchObject(
    Object.fromEntries(expectedEntries),
  );
});

test('a connection lost between two uploads changes no data, and a retry succeeds', async ({
  device,
}) => {
  await createAccountWithTrip(device);
  const expectedTrips = await device.fetchServerRecords('absence');
  let uploadCount = 0;
  await device.page.route('**/attachments?*', (route) =>
    ++uploadCount === 2 ? route.abort() : route.continue(),
  );
  await openBackupFile(device, FIXTURE_PATH);

  await confirmRestore(device);

  await expect(device.getText('Your data has not changed.')).toBeVisible();
  expect(await device.fetchServerRecords('absence')).toEqual(expectedTrips);
  expect(await device.fetchServerRecords('attachment')).toEqual([]);

  await confirmRestore(device);

  await expect(device.getText('Backup restored')).toBeVisible();
  expect(await device.fetchServerRecords('attachment')).toHaveLength(2);
});
