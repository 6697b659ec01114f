import { once } from 'node:events';

import { NIL } from 'uuid';

import { buildPdf, encodeForm, MEBIBYTE } from '../uploads';
import { Client } from './support/Client';
import { setUpDeployment } from './support/Deployment';
import { buildJobApplication, buildJobApplications } from './support/records';
import { createEmail } from './support/ServerEnvironment';

const CV_REQUEST = { sourceText: 'Developer with Python', advertText: 'Python is essential' };

const deployment = setUpDeployment();
let client;

beforeEach(async () => {
  // A test that exhausts the server's memory then fails alone.
  await deployment.server.restart();
  client = await deployment.createClient();
});

const repeatItem = (item) => `${item},`.repeat((2 * MEBIBYTE - 1024) / (item.length + 1)) + item;

function expectRefusal(response, code, limit) {
  expect(response.body).toMatchObject({ code, message: expect.stringContaining(String(limit)) });
}

test.each([
  ['POST /attachments', 20 * MEBIBYTE + 1, 'attachment_too_large', 20 * MEBIBYTE],
  ['POST /attachments', 60 * MEBIBYTE, 'attachment_too_large', 20 * MEBIBYTE],
  ['POST /cv/extract', 10 * MEBIBYTE + 1, 'payload_too_large', 10 * MEBIBYTE],
  ['POST /cv/extract', 60 * MEBIBYTE, 'payload_too_large', 10 * MEBIBYTE],
])('%s refuses a file of %i bytes', async (line, sizeBytes, code, limit) => {
  expectRefusal(await client.sendRequest(line, { file: buildPdf(sizeBytes) }), code, limit);
  expect(deployment.countStoredChunks(client)).toBe(0);
});

test('an upload that stalls for a minute gets 408', async () => {
  const { contentType, content } = await encodeForm(buildPdf(MEBIBYTE));
  const request = client.openRequest('POST', '/attachments', contentType);

  request.write(content.subarray(0, -1000));
  const [response] = await once(request, 'response');
  response.destroy();

  expect(response.statusCode).toBe(408);
});

test('an upload past 2 GiB of attachments is refused', async () => {
  const { database } = deployment;
  const { id } = await client.attachFile(buildPdf(2048));
  database.runSql(
    `INSERT INTO attachments (
       account_id, id, requirement_id, file_name, uploaded_at, storage_key, mime_type, size_bytes
     )
     SELECT account_id, gen_random_uuid(), requirement_id, file_name, uploaded_at, storage_key,
       mime_type, ${16 * MEBIBYTE}
     FROM attachments, generate_series(1, 128) WHERE id = '${id}'`,
  );

  const response = await client.sendRequest('POST /attachments', { file: buildPdf(2048) });

  expectRefusal(response, 'storage_quota_exceeded', 2048 * MEBIBYTE);
  expect(deployment.countStoredChunks(client)).toBe(1);
});

test.each([
  ['POST /records/batch', 5000, 'batch_limit_exceeded'],
  ['POST /restore', 50_000, 'record_limit_exceeded'],
])('%s refuses more than %i records', async (line, limit, code) => {
  await client.putRecord(buildJobApplication());
  const body = { records: buildJobApplications(limit + 1) };

  expectRefusal(await client.sendRequest(line, { body }), code, limit);
  expect(await client.fetchRecords('job_application')).toHaveLength(1);
});

test('a record past 50,000 in the account is refused', async () => {
  deployment.database.runSql(
    `INSERT INTO record_versions (account_id, record_type, id, revision, updated_at)
     SELECT '${client.profile.id}', 'badge', gen_random_uuid(), 0, now() FROM generate_series(1, 49999)`,
  );

  expect(await client.putRecord(buildJobApplication())).toMatchObject({ status: 200 });
  expectRefusal(await client.putRecord(buildJobApplication()), 'record_limit_exceeded', 50_000);
});

test.each(Object.keys(CV_REQUEST))('%s past 50,000 characters is refused', async (field) => {
  const body = { ...CV_REQUEST, [field]: 'é'.repeat(50_001) };

  expectRefusal(await client.sendRequest('POST /ai/analyse', { body }), 'cv_text_too_long', 50_000);
});

test('the 101st AI call of a day is refused', async () => {
  for (let callCount = 0; callCount < 100; callCount++) {
    await client.fetchBody('POST /ai/analyse', { body: CV_REQUEST });
  }

  const response = await client.sendRequest('POST /ai/generate', { body: CV_REQUEST });

  expectRefusal(response, 'ai_limit_reached', 100);
});

describe.each([
  [`PUT /records/cv_doc/${NIL}`, 2 * MEBIBYTE],
  ['POST /records/batch', 16 * MEBIBYTE],
  ['POST /restore', 32 * MEBIBYTE],
])('%s', (line, maxBytes) => {
  test('refuses a body past its size limit', async () => {
    const response = await client.sendRequest(line, {
      rawBody: ' '.repeat(maxBytes + 20 * MEBIBYTE),
    });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  test.each([
    ['objects', () => repeatItem('{"":0}')],
    ['objects in one record', () => `{"unknown":[${repeatItem('{"":{"":{"":0}}}')}]}`],
  ])('refuses four simultaneous 2 MiB bodies of small %s', async (_, buildItems) => {
    const rawBody = `{"records":[${buildItems()}]}`;

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => client.sendRequest(line, { rawBody })),
    );

    for (const { status } of responses) expect([413, 422]).toContain(status);
  });
});

test('100 simultaneous sign-ins stay within the memory limit', async () => {
  const requestCode = () =>
    new Client(deployment.server).sendRequest('POST /auth/code', {
      body: { email: createEmail() },
    });

  const responses = await Promise.all(Array.from({ length: 100 }, requestCode));

  expect(responses.filter(({ status }) => status !== 204)).toEqual([]);
});
