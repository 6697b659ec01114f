import { once } from 'node:events';

import { setUpDeployment } from './support/Deployment';
import { buildJobApplication, buildJobApplications, listSortedIds } from './support/records';
import { waitUntil } from './support/waitUntil';
import { selectUploadFailureCount } from '../../app/store/attachments/slice';
import { selectIsSignedIn } from '../../app/store/session/slice';
import { selectSyncError } from '../../app/store/sync/slice';
import { buildAbsence } from '../builders';
import { buildPdf, encodeForm, hashContent, MEBIBYTE } from '../uploads';

const WRITER_COUNT = 8;
const MAX_WRITES_PER_WRITER = 5000;

const deployment = setUpDeployment();

describe.each([
  ['the server is killed', 'server', 'SIGKILL'],
  ['PostgreSQL shuts down', 'database', 'SIGINT'],
  ['PostgreSQL crashes', 'database', 'SIGQUIT'],
])('when %s', (description, serviceName, signal) => {
  /** Stops the service after 20 more writes, and starts it again once waitForFailure resolves. */
  async function restartUnderLoad(waitForFailure) {
    const countWrites = () => deployment.database.countRows('job_applications');
    const initialCount = countWrites();
    await waitUntil(() => countWrites() >= initialCount + 20);
    await deployment[serviceName].stop(signal);
    await waitForFailure();
    await deployment[serviceName].start();
  }

  test('every acknowledged write and file is kept', async () => {
    const client = await deployment.createClient();
    const file = buildPdf(100_000);
    const attachment = await client.attachFile(file);

    const writes = Promise.all(
      Array.from({ length: WRITER_COUNT }, () => writeUntilFailure(client)),
    );
    await restartUnderLoad(() => writes);

    const storedIds = listSortedIds(await client.fetchRecords('job_application'));
    expect(storedIds).toEqual(expect.arrayContaining(listSortedIds((await writes).flat())));
    expect(await client.fetchFileHash(attachment)).toBe(hashContent(file));
  });

  test('phones stay signed in and converge by themselves', async () => {
    const client = await deployment.createClient();
    const writer = await deployment.startPhone(client);
    const reader = await deployment.startPhone(client);

    const records = await writer.saveRecordsDuring(
      restartUnderLoad(() => waitUntil(() => selectSyncError(writer.state))),
    );
    await waitUntil(() => reader.listRecords('job_application').length >= records.length);

    expect(listSortedIds(reader.listRecords('job_application'))).toEqual(listSortedIds(records));
    expect([writer, reader].map(({ state }) => selectIsSignedIn(state))).toEqual([true, true]);
  });

  test('a file attached during the outage is uploaded afterwards', async () => {
    const client = await deployment.createClient();
    const phone = await deployment.startPhone(client);
    const file = buildPdf(100_000);

    await deployment[serviceName].stop(signal);
    await phone.attachFile(file);
    await waitUntil(() => selectUploadFailureCount(phone.state) > 0);
    await deployment[serviceName].start();
    await waitUntil(() => phone.isSynced);

    const [attachment] = await client.fetchRecords('attachment');
    expect(await client.fetchFileHash(attachment)).toBe(hashContent(file));
  });
});

test('a write that a database shutdown interrupts gets database_unavailable', async () => {
  const { database } = deployment;
  const client = await deployment.createClient();

  const response = await database.interruptWrite({
    table: 'job_applications',
    sendRequest: () => client.putRecord(buildJobApplication()),
    // This is what a shutdown does to each backend, without first releasing the table's lock.
    injectFault: () =>
      database.runSql('SELECT pg_terminate_backend(pid) FROM pg_locks WHERE NOT granted'),
  });

  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});

test('an upload that a kill interrupts cannot be attached, and a retry stores it whole', async () => {
  const client = await deployment.createClient();
  const file = buildPdf(2 * MEBIBYTE + 100_000);
  const { contentType, content } = await encodeForm(file);
  const request = client.openRequest('POST', '/attachments', contentType);
  request.write(content.subarray(0, -50_000));
  await waitUntil(() => deployment.countStoredChunks(client) > 0);

  await Promise.all([once(request, 'error'), deployment.server.restart()]);

  const storageKey = deployment.database.runSql(
    `SELECT storage_key FROM uploads WHERE account_id = '${client.profile.id}'`,
  );
  const attachment = await client.attachFile(file);
  const edit = { ...attachment, storageKey, updatedAt: '2027-01-02T09:00:00Z' };
  expect(await client.putRecord(edit)).toMatchObject({ body: { code: 'upload_not_found' } });
  expect(await client.fetchFileHash(attachment)).toBe(hashContent(file));
});

test('a restore that a kill interrupts changes nothing, and a retry completes it', async () => {
  const client = await deployment.createClient();
  const fetchStoredIds = async () => listSortedIds(await client.fetchRecords('job_application'));
  const [oldRecords, newRecords] = [buildJobApplications(50), buildJobApplications(50)];
  await client.fetchBody('POST /records/batch', { body: { records: oldRecords } });
  // Absences are written after job applications, so the kill comes when those are all replaced.
  const body = { records: [...newRecords, buildAbsence()] };

  const interruptedRestore = deployment.database.interruptWrite({
    table: 'absences',
    sendRequest: () => client.sendRequest('POST /restore', { body }),
    injectFault: () => deployment.server.stop(),
  });
  await expect(interruptedRestore).rejects.toMatchObject({ code: 'ECONNRESET' });
  await deployment.server.restart();

  expect(await fetchStoredIds()).toEqual(listSortedIds(oldRecords));
  await client.fetchBody('POST /restore', { body });
  expect(await fetchStoredIds()).toEqual(listSortedIds(newRecords));
});

/** Resolves to the records that the server acknowledged. */
async function writeUntilFailure(client) {
  const records = [];
  while (records.length < MAX_WRITES_PER_WRITER) {
    const record = buildJobApplication();
    const response = await client.putRecord(record).catch(() => null);
    if (response?.status !== 200) return records;
    records.push(record);
  }
  throw new Error(`none of ${MAX_WRITES_PER_WRITER} writes failed`);
}
