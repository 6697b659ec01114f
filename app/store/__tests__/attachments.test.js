import { randomUUID } from 'node:crypto';

import { addAttachmentRoutes, PDF_FILE } from '../../../test/attachments';
import { buildApplication, buildProfile } from '../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../test/environment';
import { selectDocuments } from '../attachments/documentSelectors';
import { selectAttachments, selectUploads } from '../attachments/selectors';
import { attachFiles, deleteAttachment, updateAttachment } from '../attachments/thunks';
import { connectivityChanged } from '../device/slice';
import { selectQueue } from '../records/queueSlice';
import { selectRoadmap } from '../route/selectors';
import { handleUnauthorized, signOut } from '../session/thunks';
import { syncRequested } from '../sync/slice';

let server, adapters, store, storedContents;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getStep = (index) => selectRoadmap(store.getState()).steps[index];
const countUploads = () =>
  server.requests.filter(({ line }) => line === 'POST /attachments').length;

async function attachPdf(requirement = getStep(0).requirements[0]) {
  adapters.pickers.selectFiles(PDF_FILE);
  await store.dispatch(attachFiles(requirement, await adapters.pickers.pickDocuments()));
  await advanceTime();
  return selectAttachments(store.getState()).at(-1);
}

/** Returns the function that lets the held upload succeed. */
function holdUpload() {
  let resolveUpload;
  server.setHandler('POST /attachments', () => new Promise((resolve) => (resolveUpload = resolve)));
  return async () => {
    resolveUpload({ storageKey: randomUUID() });
    await advanceTime();
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment({ records: [buildApplication()] }));
  storedContents = addAttachmentRoutes(server);
  store = await createSignedInStore(adapters);
});

afterEach(() => jest.clearAllTimers());

test('stores the content and then a record that refers to it', async () => {
  await attachPdf();

  const [{ storageKey }] = server.listRecords('attachment');
  expect(storedContents.get(storageKey)).toEqual(PDF_FILE.content);
});

test('uploads a file that was attached offline after a restart', async () => {
  store.dispatch(connectivityChanged(false));
  const { id } = await attachPdf();

  await createSignedInStore(adapters);
  await advanceTime();

  expect(server.listRecords('attachment')).toMatchObject([{ id }]);
});

test('creates one attachment if the app restarts during an upload', async () => {
  holdUpload();
  await attachPdf();
  addAttachmentRoutes(server);

  await createSignedInStore(adapters);
  await advanceTime();

  expect(server.listRecords('attachment')).toHaveLength(1);
});

test('retries after a server error', async () => {
  server.failOnce('POST /attachments', 503, 'storage_unavailable');
  await attachPdf();

  await advanceTime(1000);

  expect(server.listRecords('attachment')).toHaveLength(1);
});

test('keeps a refused file and uploads the next one', async () => {
  server.failOnce('POST /attachments', 413, 'storage_quota_exceeded');
  await attachPdf();

  const { id } = await attachPdf();

  expect(selectUploads(store.getState())).toMatchObject([{ errorCode: 'storage_quota_exceeded' }]);
  expect(server.listRecords('attachment')).toMatchObject([{ id }]);
});

test('uploads again if the server collected the file before its record arrived', async () => {
  const finishUpload = holdUpload();
  await attachPdf();
  addAttachmentRoutes(server);
  server.failOnce('PUT /records/{type}/{id}', 422, 'upload_not_found');

  await finishUpload();

  expect(countUploads()).toBe(2);
  expect(server.listRecords('attachment')).toHaveLength(1);
  expect(selectQueue(store.getState())).toEqual([]);
});

test('uploads a collected file again if a restart syncs before it has found the file', async () => {
  const finishUpload = holdUpload();
  await attachPdf();
  addAttachmentRoutes(server);
  server.failOnce('PUT /records/{type}/{id}', 503, 'database_unavailable');
  await finishUpload();
  jest.clearAllTimers();
  server.failOnce('PUT /records/{type}/{id}', 422, 'upload_not_found');
  const { listAccountFileNames } = adapters.files;
  adapters.files.listAccountFileNames = (accountId) =>
    new Promise((resolve) => setTimeout(resolve, 100, listAccountFileNames(accountId)));

  await createSignedInStore(adapters);
  await advanceTime(100);

  expect(server.listRecords('attachment')).toHaveLength(1);
});

test('keeps a name that was changed during the upload', async () => {
  const finishUpload = holdUpload();
  store.dispatch(updateAttachment((await attachPdf()).id, { fileName: 'Renamed.pdf' }));

  await finishUpload();

  expect(server.listRecords('attachment')).toMatchObject([{ fileName: 'Renamed.pdf' }]);
});

test('creates no record for a file that was deleted during its upload', async () => {
  const finishUpload = holdUpload();
  await store.dispatch(deleteAttachment(await attachPdf()));

  await finishUpload();

  expect(server.listRecords('attachment')).toEqual([]);
});

test('reports a file that cannot be moved to durable storage', async () => {
  adapters.files.moveFile = () => Promise.reject(new Error('disk is full'));
  adapters.pickers.selectFiles(PDF_FILE);

  const refusals = await store.dispatch(
    attachFiles(getStep(0).requirements[0], await adapters.pickers.pickDocuments()),
  );

  expect(refusals).toEqual([
    { fileName: 'Passport.pdf', reason: expect.stringMatching(/storage/) },
  ]);
});

test('never sends a queued file to the next account that signs in', async () => {
  store.dispatch(connectivityChanged(false));
  await attachPdf();
  await store.dispatch(handleUnauthorized({ code: 'unauthorized' }));
  server.profile = buildProfile();

  await createSignedInStore(adapters);
  await advanceTime();

  expect(countUploads()).toBe(0);
});

test.each([
  ['sign-out', signOut()],
  ['account deletion', handleUnauthorized({ code: 'account_deleted' })],
])('erases the files on %s', async (name, endSession) => {
  await attachPdf();

  await store.dispatch(endSession);

  expect(adapters.files.contents.size).toBe(0);
});

test('deletes the local file of an attachment that another device deleted', async () => {
  const { id } = await attachPdf();
  server.writeChanges([
    { type: 'attachment', id, deleted: true, updatedAt: '2027-02-01T00:00:00Z' },
  ]);

  store.dispatch(syncRequested());
  await advanceTime();

  expect(adapters.files.contents.size).toBe(0);
});

test('lists a file whose requirement no longer exists', async () => {
  const { id } = await attachPdf({ id: randomUUID() });

  expect(selectDocuments(store.getState())).toMatchObject([{ attachment: { id }, step: null }]);
});

test('does not lock a step that holds a file', async () => {
  await attachPdf(getStep(2).requirements[0]);

  expect(getStep(2).isLocked).toBe(false);
});
