/** Follows the backup and restore steps of docs/operations.md. */

import path from 'node:path';

import { buildPdf, hashContent } from '../uploads';
import { setUpDeployment } from './support/Deployment';
import { buildJobApplication, buildRecordOfEachType, listSortedIds } from './support/records';
import { waitUntil } from './support/waitUntil';

const deployment = setUpDeployment();

beforeAll(() => deployment.server.importSamples());

function backUpDatabase() {
  const dumpPath = path.join(deployment.createDirectory(), 'stayward.dump');
  deployment.database.dumpToFile(dumpPath);
  return dumpPath;
}

async function restoreDatabase(dumpPath, { deletedAccountId } = {}) {
  await deployment.server.stop();
  deployment.database.restoreFromFile(dumpPath);
  if (deletedAccountId) {
    deployment.database.runSql(
      `WITH deleted AS (DELETE FROM accounts WHERE id = '${deletedAccountId}' RETURNING id)
       INSERT INTO erasure_tasks (account_id, due_at) SELECT id, now() FROM deleted`,
    );
  }
  await deployment.server.start();
}

test('a restored database has every record', async () => {
  const client = await deployment.createClient();
  await client.fetchBody('POST /records/batch', { body: { records: buildRecordOfEachType() } });
  const { records } = await client.fetchBody('GET /sync');

  await restoreDatabase(backUpDatabase());

  expect(await client.fetchBody('GET /sync')).toMatchObject({ records });
});

test('a restored database decrypts the stored files', async () => {
  const client = await deployment.createClient();
  const file = buildPdf(2048);
  const attachment = await client.attachFile(file);

  await restoreDatabase(backUpDatabase());

  expect(await client.fetchFileHash(attachment)).toBe(hashContent(file));
});

test('a restored database finds jobs and their sponsors', async () => {
  const client = await deployment.createClient();

  await restoreDatabase(backUpDatabase());

  const jobs = await client.fetchBody('GET /jobs', { query: { q: 'Leeds', licensedOnly: true } });
  const sponsors = await client.fetchBody('GET /sponsors', {
    query: { q: jobs.items[0].employer },
  });
  expect(sponsors.items[0]).toMatchObject({ isExactMatch: true });
});

test('a phone sends the record that the backup lacks', async () => {
  const client = await deployment.createClient();
  const phone = await deployment.startPhone(client);
  const dumpPath = backUpDatabase();
  const record = buildJobApplication();
  await client.putRecord(record);
  await waitUntil(() => phone.listRecords(record.type).length > 0);

  await restoreDatabase(dumpPath);
  await waitUntil(async () => (await client.fetchRecords(record.type)).length > 0);

  expect(listSortedIds(await client.fetchRecords(record.type))).toEqual([record.id]);
});

test('an account that the operator deletes again loses its sessions and files', async () => {
  const client = await deployment.createClient();
  await client.attachFile(buildPdf(2048));

  await restoreDatabase(backUpDatabase(), { deletedAccountId: client.profile.id });
  await waitUntil(() => deployment.countStoredChunks(client) === 0);

  const response = await client.sendRequest('GET /sync');
  expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
});
