import { Client } from './support/Client';
import { setUpDeployment } from './support/Deployment';
import { buildJobApplication } from './support/records';
import { countReminderMails, saveDueReminder } from './support/reminders';
import { createEncryptionKey } from './support/ServerEnvironment';
import { waitUntil } from './support/waitUntil';
import { selectIsSignedIn, selectSessionEndCode } from '../../app/store/session/slice';
import { buildPdf, hashContent, MEBIBYTE } from '../uploads';

const ACCOUNT_COUNT = 12;

const deployment = setUpDeployment({ hasObjectStore: true });
let secondServer;

beforeAll(async () => {
  // Instances that start together poll for tasks at the same moments.
  [secondServer] = await Promise.all([deployment.startServer(), deployment.server.restart()]);
});

const createClients = () =>
  Promise.all(Array.from({ length: ACCOUNT_COUNT }, () => deployment.createClient()));

test('a session from one instance uploads to the other and downloads from the first', async () => {
  const client = await deployment.createClient();
  const file = buildPdf(2 * MEBIBYTE + 100_000);

  const attachment = await new Client(secondServer, client).attachFile(file);

  expect(await client.fetchFileHash(attachment)).toBe(hashContent(file));
});

test('a write to one instance reaches a phone on the other', async () => {
  const client = await deployment.createClient();
  const phone = await deployment.startPhone(new Client(secondServer, client));
  const records = [buildJobApplication(), buildJobApplication()];

  // The sync that follows the opening of the socket could bring the first record, but not both.
  for (const [index, record] of records.entries()) {
    await client.putRecord(record);
    await waitUntil(() => phone.isSynced && phone.listRecords(record.type).length > index);
  }

  expect(phone.listRecords('job_application')).toHaveLength(records.length);
});

test('each due reminder is mailed once', async () => {
  const { database, mailServer } = deployment;
  const clients = await createClients();

  await Promise.all(clients.map(saveDueReminder));
  await waitUntil(() => database.countRows('reminders WHERE NOT sent') === 0);
  await waitUntil(() => database.countRows('reminder_mail_tasks') === 0);

  const mailCounts = clients.map((client) => countReminderMails(mailServer, client));
  expect(mailCounts).toEqual(Array(ACCOUNT_COUNT).fill(1));
});

test("each erasure runs once, and removes only its account's files", async () => {
  const { database, objectStore } = deployment;
  const clients = await createClients();
  const attachments = await Promise.all(clients.map((client) => client.attachFile(buildPdf(2048))));
  const deletedClients = clients.slice(1);
  database.runSql(
    `CREATE TABLE erasure_claims (account_id uuid);
     CREATE FUNCTION log_claim() RETURNS trigger LANGUAGE plpgsql AS
       'BEGIN INSERT INTO erasure_claims VALUES (NEW.account_id); PERFORM pg_sleep(0.2); RETURN NEW; END';
     CREATE TRIGGER log_claim AFTER UPDATE ON erasure_tasks FOR EACH ROW EXECUTE FUNCTION log_claim();`,
  );

  await Promise.all(deletedClients.map((client) => client.fetchBody('DELETE /account')));
  await waitUntil(() => database.countRows("erasure_tasks WHERE due_at < now() + '1 hour'") === 0);

  expect(database.countRows('erasure_claims')).toBe(deletedClients.length);
  const hasFiles = await Promise.all(
    clients.map(({ profile }, index) =>
      objectStore.hasFile(profile.id, attachments[index].storageKey),
    ),
  );
  expect(hasFiles).toEqual([true, ...deletedClients.map(() => false)]);
});

test('deleting the account on one instance signs out a phone on the other', async () => {
  const client = await deployment.createClient();
  const phone = await deployment.startPhone(new Client(secondServer, client));

  await client.fetchBody('DELETE /account');
  await waitUntil(() => !selectIsSignedIn(phone.state));

  expect(selectSessionEndCode(phone.state)).toBe('account_deleted');
});

test('an instance with another ENCRYPTION_KEY does not start', async () => {
  await deployment.createClient();

  const start = deployment.startServer({ ENCRYPTION_KEY: createEncryptionKey() });

  await expect(start).rejects.toThrow('ENCRYPTION_KEY');
});
