export const PASSWORD = 'correcthorse1';
export const FIXTURE_PATH = 'test/fixtures/backup-v1.stayward';

/** Starts on any tab, and resolves to the path of the shared file. */
export async function createBackup(device) {
  await openBackupAction(device, /^Create a backup/);
  await device.fillField('Password', PASSWORD);
  await device.fillField('Confirm password', PASSWORD);
  const { path } = await device.shareFile('Create backup');
  await device.tapButton('Done');
  await device.goBack();
  return path;
}

/** Starts on any tab. */
export async function openBackupFile(device, path, password = PASSWORD) {
  await openBackupAction(device, /^Restore a backup/);
  await device.pickFiles('Choose backup file', path);
  await device.fillField('Password', password);
  await device.tapButton('Open backup');
}

export async function confirmRestore(device) {
  await device.tapButton('Restore this backup');
  await device.tapButton('Replace my data');
}

/** Starts on any tab and ends on Home. */
export async function restoreBackup(device, path) {
  await openBackupFile(device, path);
  await confirmRestore(device);
  await device.tapButton('Go to Home');
}

/** Signs in to a new premium account without a route, and resolves to its address. */
export async function createEmptyAccount(device) {
  const email = await device.signIn();
  await device.tapButton('Back');
  await device.buyPremium();
  return email;
}

async function openBackupAction(device, name) {
  await device.openTab('More');
  await device.tapButton(/^Backup/);
  await device.tapButton(name);
}
