import { randomUUID } from 'node:crypto';

import { addAttachmentRoutes, PDF_FILE } from '../../../test/attachments';
import { buildAbsence, buildProfile, buildRecord } from '../../../test/builders';
import { decryptBackup } from '../../../test/decryptBackup';
import { createEnvironment, createSignedInStore } from '../../../test/environment';
import { attachFiles } from '../attachments/thunks';
import { selectIsLastBackupUnconfirmed, selectLastBackupDate } from '../backup/slice';
import { createBackup, restoreBackup, saveBackup, shareBackup } from '../backup/thunks';
import { todayChanged } from '../device/slice';
import { selectRecords } from '../records/selectors';
import { deleteRecord, saveRecord } from '../records/thunks';
import { signIn, signOut } from '../session/thunks';

const PASSWORD = 'correcthorse1';
let phone;

async function createPhone() {
  const { server, adapters } = createEnvironment({ isPremium: true });
  addAttachmentRoutes(server);
  server.setHandler('POST /restore', ({ body }) => server.writeChanges(body.records));
  const { dispatch, getState } = await createSignedInStore(adapters);
  return { server, adapters, dispatch, getState };
}

async function attachPdf({ adapters: { pickers }, dispatch }) {
  pickers.selectFiles(PDF_FILE);
  await dispatch(attachFiles(buildRecord('requirement'), await pickers.pickDocuments()));
}

async function createBackupBytes({ adapters, dispatch }) {
  return adapters.files.contents.get((await dispatch(createBackup(PASSWORD))).uri);
}

async function restoreBytes({ adapters, dispatch }, bytes, task) {
  await adapters.files.writeFile('picked', bytes);
  return dispatch(restoreBackup({ uri: 'picked', password: PASSWORD }, task));
}

const createDecryptedBackup = async () => decryptBackup(await createBackupBytes(phone), PASSWORD);
const listRequests = ({ server }, route) => server.requests.filter(({ line }) => line === route);

beforeEach(async () => {
  phone = await createPhone();
});

describe('createBackup', () => {
  test('includes a record type that this release does not know, written by another device', async () => {
    const record = buildRecord('future_type');
    phone.server.writeChanges([record]);

    expect((await createDecryptedBackup()).manifest.records).toEqual([record]);
  });

  test('includes a queued edit and omits a deleted record', async () => {
    const keptTrip = phone.dispatch(saveRecord(buildAbsence()));
    phone.dispatch(deleteRecord(phone.dispatch(saveRecord(buildAbsence()))));

    expect((await createDecryptedBackup()).manifest.records).toEqual([keptTrip]);
  });

  test('includes a file whose upload is still queued', async () => {
    phone.server.failOnce('POST /attachments', 503, 'storage_unavailable');
    await attachPdf(phone);

    expect((await createDecryptedBackup()).contents).toEqual([PDF_FILE.content]);
  });

  test('downloads a file that is not on this phone', async () => {
    await attachPdf(phone);
    await createBackupBytes(phone);
    phone.adapters.files.contents.clear();

    expect((await createDecryptedBackup()).contents).toEqual([PDF_FILE.content]);
  });

  test('names a file that it cannot download, and leaves no partial backup', async () => {
    await attachPdf(phone);
    await createBackupBytes(phone);
    phone.adapters.files.contents.clear();
    phone.server.failOnce('GET /attachments/{id}', 503, 'storage_unavailable');

    await expect(createBackupBytes(phone)).rejects.toMatchObject({
      code: 'backup_file_unavailable',
      fileName: 'Passport.pdf',
    });
    expect(phone.adapters.files.contents.size).toBe(0);
  });

  test('rejects with backup_write_failed when the disk is full', async () => {
    phone.adapters.files.openWriter = () => Promise.reject(new Error('ENOSPC'));

    await expect(createBackupBytes(phone)).rejects.toMatchObject({ code: 'backup_write_failed' });
  });

  test('rejects instead of omitting a change that the server refused', async () => {
    phone.server.failOnce('PUT /records/{type}/{id}', 409, 'absence_overlap');
    phone.dispatch(saveRecord(buildAbsence()));

    await expect(createBackupBytes(phone)).rejects.toMatchObject({ code: 'unsent_changes' });
  });
});

describe('saveBackup', () => {
  test('keeps the date of the backup through a restart', async () => {
    await phone.dispatch(saveBackup({ uri: 'backup' }));

    const restartedStore = await createSignedInStore(phone.adapters);

    expect(selectLastBackupDate(restartedStore.getState())).toBe('2027-01-08');
  });

  test('records no date if the user cancels', async () => {
    phone.adapters.fileSaver.saveFile.mockResolvedValue(false);

    await phone.dispatch(saveBackup({ uri: 'backup' }));

    expect(selectLastBackupDate(phone.getState())).toBeNull();
  });
});

describe('shareBackup', () => {
  const FILE = { uri: 'backup' };

  test('leaves the backup unconfirmed, because the share sheet may have been dismissed', async () => {
    await phone.dispatch(shareBackup(FILE));

    expect(selectIsLastBackupUnconfirmed(phone.getState())).toBe(true);
  });

  test('keeps the confirmation of a save on the same day', async () => {
    await phone.dispatch(saveBackup(FILE));

    await phone.dispatch(shareBackup(FILE));

    expect(selectIsLastBackupUnconfirmed(phone.getState())).toBe(false);
  });

  test('is not confirmed by a save on an earlier day', async () => {
    await phone.dispatch(saveBackup(FILE));
    phone.dispatch(todayChanged(Date.parse('2027-02-01T12:00')));

    await phone.dispatch(shareBackup(FILE));

    expect(selectIsLastBackupUnconfirmed(phone.getState())).toBe(true);
  });
});

describe('restoreBackup', () => {
  let backup, otherPhone;

  beforeEach(async () => {
    await attachPdf(phone);
    backup = await createBackupBytes(phone);
    otherPhone = await createPhone();
  });

  test('gives an attachment the storage key of the account that it is restored into', async () => {
    const storageKey = randomUUID();
    otherPhone.server.setHandler('POST /attachments', () => ({ storageKey }));

    await restoreBytes(otherPhone, backup);

    expect(listRequests(otherPhone, 'POST /attachments')).toMatchObject([
      { body: PDF_FILE.content, params: { restore: 'true' } },
    ]);
    expect(selectRecords(otherPhone.getState(), 'attachment')).toMatchObject([{ storageKey }]);
  });

  test('uploads a file that the account still lists, which repairs its stored copy', async () => {
    await restoreBytes(phone, backup);

    expect(listRequests(phone, 'POST /attachments')).toHaveLength(2);
  });

  test('replaces nothing if another device adds a file after the preview', async () => {
    otherPhone.server.setHandler('POST /attachments', () => {
      const attachment = { ...phone.server.listRecords('attachment')[0], id: randomUUID() };
      otherPhone.server.writeChanges([attachment]);
      return { storageKey: attachment.storageKey };
    });

    await expect(restoreBytes(otherPhone, backup)).rejects.toMatchObject({ code: 'files_added' });
    expect(listRequests(otherPhone, 'POST /restore')).toEqual([]);
  });

  test('replaces a file that the preview counted', async () => {
    await attachPdf(otherPhone);

    await restoreBytes(otherPhone, backup);

    expect(listRequests(otherPhone, 'POST /restore')).toHaveLength(1);
  });

  test('sends nothing to an account that signs in while it runs', async () => {
    const { server, adapters, dispatch } = otherPhone;
    const { openReader } = adapters.files;
    adapters.files.openReader = async (uri) => {
      await dispatch(signOut());
      server.profile = buildProfile({ premiumTier: 'lifetime' });
      await dispatch(signIn({ email: 'other@example.com', code: '123456' }));
      return openReader(uri);
    };

    await expect(restoreBytes(otherPhone, backup)).rejects.toMatchObject({ name: 'AbortError' });
    expect(listRequests(otherPhone, 'POST /attachments')).toEqual([]);
  });

  test('leaves no decrypted file on the phone', async () => {
    await restoreBytes(otherPhone, backup);

    expect([...otherPhone.adapters.files.contents.keys()]).toEqual(['picked']);
  });

  test('sends a queued edit before it replaces the records', async () => {
    const { id } = otherPhone.dispatch(saveRecord(buildAbsence()));
    otherPhone.server.setHandler('POST /restore', () => {
      expect(otherPhone.server.listRecords('absence')).toMatchObject([{ id }]);
      return null;
    });

    await expect(restoreBytes(otherPhone, backup)).resolves.toEqual({ isSynced: true });
  });

  test('replaces nothing while a refused change waits for the user', async () => {
    otherPhone.server.failOnce('PUT /records/{type}/{id}', 409, 'absence_overlap');
    otherPhone.dispatch(saveRecord(buildAbsence()));

    await expect(restoreBytes(otherPhone, backup)).rejects.toMatchObject({
      code: 'unsent_changes',
    });
    expect(listRequests(otherPhone, 'POST /restore')).toEqual([]);
  });

  test('replaces nothing if an upload fails', async () => {
    otherPhone.server.failOnce('POST /attachments', 503, 'storage_unavailable');

    await expect(restoreBytes(otherPhone, backup)).rejects.toMatchObject({
      code: 'storage_unavailable',
    });
    expect(listRequests(otherPhone, 'POST /restore')).toEqual([]);
  });

  test('replaces nothing if it is cancelled during the last upload', async () => {
    const controller = new AbortController();
    otherPhone.server.setHandler('POST /attachments', () => controller.abort());

    await expect(
      restoreBytes(otherPhone, backup, { signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(listRequests(otherPhone, 'POST /restore')).toEqual([]);
  });

  test.each([
    [422, 'validation_failed', 'validation_failed'],
    [503, 'database_unavailable', 'restore_unconfirmed'],
  ])('reports a %i %s from the server as %s', async (status, code, expectedCode) => {
    otherPhone.server.failOnce('POST /restore', status, code);

    await expect(restoreBytes(otherPhone, backup)).rejects.toMatchObject({ code: expectedCode });
  });
});
