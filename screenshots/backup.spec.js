import { failRequests, stallRequests } from './support/faults';
import { test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { FIXTURE_PATH, openBackupFile, PASSWORD } from '../e2e/support/backups';

test('creating a backup', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Backup/);
  await captureScreen('menu', 'Create a backup');

  await device.tapButton(/^Create a backup/);
  await device.fillField('Password', PASSWORD);
  await device.fillField('Confirm password', PASSWORD);
  await captureScreen('create', 'Create backup');

  await stallRequests(device, '/attachments/*');
  await device.tapButton('Create backup');
  await captureScreen('progress', 'File 1 of 10');

  await device.tapButton('Cancel');
  await failRequests(device, '/attachments/*', { status: 503, code: 'storage_unavailable' });
  await device.tapButton('Create backup');
  await captureScreen('failed', /No backup was made/);

  await device.page.unrouteAll();
  await device.tapButton('Create backup');
  await captureScreen('created', 'Your backup is ready');

  await device.tapButton('Done');
  await captureScreen('menu-unconfirmed', /^We cannot tell if you kept that file/);
});

test('restoring a backup', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Backup/);
  await device.tapButton(/^Restore a backup/);
  await captureScreen('restore', 'Find your backup');

  await device.pickFiles('Choose backup file', 'assets/icon.png');
  await captureScreen('wrong-file', 'This file is not a Stayward backup.');

  await device.goBack();
  await device.goBack();
  await openBackupFile(device, FIXTURE_PATH, 'wronghorse11');
  await captureScreen('wrong-password', 'Cannot decrypt');

  await device.fillField('Password', PASSWORD);
  await device.tapButton('Open backup');
  await captureScreen('preview', 'Restore this backup');

  await device.tapButton('Restore this backup');
  await captureScreen('confirm', 'Replace all your data?');

  await device.tapButton('Replace my data');
  await captureScreen('restored', 'Backup restored');
});
