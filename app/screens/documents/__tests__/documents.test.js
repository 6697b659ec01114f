import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { addAttachmentRoutes, PDF_FILE } from '../../../../test/attachments';
import { buildApplication, buildAttachment } from '../../../../test/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

const STORAGE_KEY = randomUUID();

let server, adapters;

/** An attachment from another device, whose requirement was deleted. */
const buildStoredPdf = (fileName) =>
  buildAttachment({ fileName, storageKey: STORAGE_KEY, sizeBytes: PDF_FILE.content.length });

const listServerNames = () => server.listRecords('attachment').map(({ fileName }) => fileName);

beforeEach(async () => {
  const records = [buildApplication(), buildStoredPdf('Passport.pdf'), buildStoredPdf('P60.pdf')];
  ({ server, adapters } = await renderApp({ records }));
  addAttachmentRoutes(server).set(STORAGE_KEY, PDF_FILE.content);
  await openTab('More');
  await pressButton(/^Documents/);
});

test('says that files of deleted requirements were kept', async () => {
  expect(await screen.findByText(/^We kept 2 files/)).toBeOnTheScreen();
});

test('lists only the files that match a search', async () => {
  await fillField('Search documents', 'p60');

  expect(await screen.findByText('P60.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Passport.pdf')).toBeNull();
});

test('downloads a file once to open and share it under its name', async () => {
  await pressButton(/^Passport.pdf/);

  await pressButton('Open');
  await waitFor(() => expect(adapters.share.previewedFiles).toMatchObject([PDF_FILE]));
  server.isReachable = false;
  await pressButton('Share');

  await waitFor(() => expect(adapters.share.sharedFiles).toMatchObject([PDF_FILE]));
});

test('says that a file which is not on this phone needs a connection', async () => {
  await pressButton(/^Passport.pdf/);
  server.isReachable = false;

  await pressButton('Open');

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
});

test('opens nothing after a download is cancelled', async () => {
  server.setHandler('GET /attachments/{id}', () => new Promise(() => {}));
  await pressButton(/^Passport.pdf/);
  await pressButton('Open');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(adapters.share.previewFile).not.toHaveBeenCalled();
});

test('keeps the extension of a renamed file', async () => {
  await pressButton(/^Passport.pdf/);
  await pressButton('Rename');

  await fillField('File name', 'Old passport');
  await pressButton('Save name');

  await waitFor(() => expect(listServerNames()).toContain('Old passport.pdf'));
});

test('moves a file to another requirement', async () => {
  await pressButton(/^Passport.pdf/);
  await pressButton(/^Move/);

  await pressControl('radio', 'Current passport');

  expect(await screen.findByText('Now in Current passport')).toBeOnTheScreen();
});

test('deletes a file after confirmation', async () => {
  await pressButton(/^Passport.pdf/);

  await pressButton('Delete file');
  await pressButton('Delete');

  await waitFor(() => expect(listServerNames()).toEqual(['P60.pdf']));
});
