import { buildPdf, hashContent, MEBIBYTE } from '../uploads';
import { Client } from './support/Client';
import { setUpDeployment } from './support/Deployment';
import { countReminderMails, saveDueReminder } from './support/reminders';
import { createEmail } from './support/ServerEnvironment';
import { waitUntil } from './support/waitUntil';

// Larger than the socket buffers, so that the failure comes while the client is still sending.
const LARGE_FILE = buildPdf(20 * MEBIBYTE);
const FILE = buildPdf(MEBIBYTE);
const STORAGE_ERROR = { status: 503, body: { code: 'storage_unavailable' } };

describe('with files on disk', () => {
  const deployment = setUpDeployment();

  test('sign-in names an SMTP outage, and works straight after it', async () => {
    const client = new Client(deployment.server);
    const body = { email: createEmail() };

    await deployment.mailServer.stop();
    const response = await client.sendRequest('POST /auth/code', { body });
    await deployment.mailServer.start();

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    await client.fetchBody('POST /auth/code', { body });
    const code = deployment.mailServer.getLatestCode(body.email);
    const { profile } = await client.fetchBody('POST /auth/verify', { body: { ...body, code } });
    expect(profile.email).toBe(body.email);
  });

  test('a reminder that is due during an SMTP outage is mailed once after it', async () => {
    const { database, mailServer } = deployment;
    const client = await deployment.createClient();

    await mailServer.stop();
    await saveDueReminder(client);
    await waitUntil(() =>
      deployment.logLines.some((line) => line.includes('reminder mail failed')),
    );
    await mailServer.start();
    database.runSql('UPDATE reminder_mail_tasks SET due_at = now()');
    await waitUntil(() => database.countRows('reminder_mail_tasks') === 0);

    expect(countReminderMails(mailServer, client)).toBe(1);
  });

  test('an upload to a full disk names the cause and leaves nothing, and the next one works', async () => {
    const client = await deployment.createClient();

    await deployment.server.restart({ maxFileKibibytes: 1024 });
    const response = await client.sendRequest('POST /attachments', { file: LARGE_FILE });
    await deployment.server.restart();

    expect(response).toMatchObject(STORAGE_ERROR);
    expect(deployment.countStoredChunks(client)).toBe(0);
    expect(deployment.database.countRows('uploads')).toBe(0);
    expect(await client.fetchFileHash(await client.attachFile(FILE))).toBe(hashContent(FILE));
  });
});

describe('with files in an S3-compatible store', () => {
  const deployment = setUpDeployment({ hasObjectStore: true });

  async function runWhileStopped(runAction) {
    await deployment.objectStore.stop();
    return runAction().finally(() => deployment.objectStore.start());
  }

  test.each([
    ['does not answer', (runAction) => deployment.objectStore.runWhileSuspended(runAction)],
    ['refuses connections', runWhileStopped],
  ])('transfers name the cause while it %s, and work afterwards', async (_, runDuringOutage) => {
    const client = await deployment.createClient();
    const attachment = await client.attachFile(FILE);

    const responses = await runDuringOutage(() =>
      Promise.all([
        client.sendRequest('POST /attachments', { file: LARGE_FILE }),
        client.sendRequest(`GET /attachments/${attachment.id}`),
      ]),
    );

    expect(responses).toMatchObject([STORAGE_ERROR, STORAGE_ERROR]);
    const completeUploads = `uploads WHERE account_id = '${client.profile.id}' AND digest IS NOT NULL`;
    expect(deployment.database.countRows(completeUploads)).toBe(1);
    expect(await client.fetchFileHash(attachment)).toBe(hashContent(FILE));
    expect(await client.fetchFileHash(await client.attachFile(FILE))).toBe(hashContent(FILE));
  });
});
