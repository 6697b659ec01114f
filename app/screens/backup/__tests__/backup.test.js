import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { addAttachmentRoutes } from '../../../../test/attachments';
import { buildApplication, buildAttachment } from '../../../../test/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

const FIXTURE = readFileSync('test/fixtures/backup-v1.stayward');
let server, adapters;

async function openBackup({ isPremium = true, records = [] } = {}) {
  ({ server, adapters } = await renderApp({
    isPremium,
    records: [buildApplication(), ...records],
  }));
  addAttachmentRoutes(server);
  server.setHandler('POST /restore', () => null);
  await openTab('More');
  await pressButton(/^Backup/);
}

async function submitPasswords(password, confirmation = password) {
  await pressButton(/^Create a backup/);
  await fillField('Password', password);
  await fillField('Confirm password', confirmation);
  await pressButton('Create backup');
}

async function chooseFile(content) {
  await pressButton(/^Restore a backup/);
  adapters.pickers.selectFiles({ fileName: 'Backup.stayward', content });
  await pressButton('Choose backup file');
}

async function unlockFixture(password = 'correcthorse1') {
  await chooseFile(FIXTURE);
  await fillField('Password', password);
  await pressButton('Open backup');
}

const hasRestored = () => server.requests.some(({ line }) => line === 'POST /restore');

test('offers Premium to a free account', async () => {
  await openBackup({ isPremium: false });

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test.each([
  ['123456789', '123456789', 'Use at least 10 characters.'],
  ['correcthorse1', 'correcthorse2', 'The passwords do not match.'],
])('refuses the passwords %s and %s', async (password, confirmation, expectedMessage) => {
  await openBackup();

  await submitPasswords(password, confirmation);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('opens the share sheet with the new backup', async () => {
  await openBackup();

  await submitPasswords('correcthorse1');

  await waitFor(() => expect(adapters.share.sharedFiles).toHaveLength(1));
  expect(adapters.share.sharedFiles[0].fileName).toMatch(/^Stayward 2027-01-08 \d{6}\.stayward$/);
});

test('does not claim that a backup was kept after only the share sheet', async () => {
  await openBackup();
  await submitPasswords('correcthorse1');

  await pressButton('Done');

  expect(await screen.findByText(/^We cannot tell if you kept that file/)).toBeOnTheScreen();
});

test('confirms a backup that is saved to a directory', async () => {
  await openBackup();
  await submitPasswords('correcthorse1');

  await pressButton('Save to a folder');

  expect(await screen.findByText('Your backup is saved')).toBeOnTheScreen();
});

describe('cancelling a backup', () => {
  beforeEach(async () => {
    await openBackup();
    server.setHandler('GET /sync', () => new Promise(() => {}));
    await submitPasswords('correcthorse1');
    await pressButton('Cancel');
  });

  test('returns to the filled form', async () => {
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('correcthorse1');
  });

  test('releases the wake lock', async () => {
    await waitFor(() => expect(adapters.wakeLock.releaseLock).toHaveBeenCalledTimes(1));
  });
});

test.each([
  ['%PDF-1.7', /^This file is not a Stayward backup/],
  [Buffer.from(FIXTURE).fill(2, 11, 12), /^This backup was made by a newer version/],
])('names a file that no password opens (%#)', async (content, expectedMessage) => {
  await openBackup();

  await chooseFile(content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says "Cannot decrypt" for a wrong password', async () => {
  await openBackup();

  await unlockFixture('wronghorse11');

  expect(await screen.findByText('Cannot decrypt')).toBeOnTheScreen();
});

test('warns of a file that the backup lacks, although the backup has more files', async () => {
  await openBackup({ records: [buildAttachment()] });

  await unlockFixture();

  expect(await screen.findByLabelText('Files: 1 now, 2 in the backup')).toBeOnTheScreen();
  expect(screen.getByText(/^Restoring deletes 1 file/)).toBeOnTheScreen();
});

test('replaces data only after confirmation', async () => {
  await openBackup();
  await unlockFixture();

  await pressButton('Restore this backup');
  expect(hasRestored()).toBe(false);
  await pressButton('Replace my data');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(hasRestored()).toBe(true);
});

test('does not claim that data is unchanged when the outcome of the restore is unknown', async () => {
  await openBackup();
  server.failOnce('POST /restore', 503, 'database_unavailable');
  await unlockFixture();

  await pressButton('Restore this backup');
  await pressButton('Replace my data');

  expect(await screen.findByText(/either fully restored or unchanged/)).toBeOnTheScreen();
});
