import { addAttachmentRoutes, PDF_FILE } from '../../../test/attachments';
import { buildAbsence, buildApplication, buildProfile, buildRecord } from '../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../test/environment';
import { attachFiles } from '../attachments/thunks';
import { saveRecord } from '../records/thunks';
import { selectIsSignedIn } from '../session/slice';
import { handleUnauthorized } from '../session/thunks';

const OTHER_EMAIL = 'other@example.com';

let server, adapters, store;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment({ records: [buildApplication()] }));
  addAttachmentRoutes(server);
  store = await createSignedInStore(adapters);
  await attachPdf();
});

afterEach(() => jest.clearAllTimers());

async function attachPdf() {
  adapters.pickers.selectFiles(PDF_FILE);
  const pickedFiles = await adapters.pickers.pickDocuments();
  await store.dispatch(attachFiles(buildRecord('requirement'), pickedFiles));
  await jest.advanceTimersByTimeAsync(0);
}

const saveTrip = () => store.dispatch(saveRecord(buildAbsence()));

const expireSession = () => store.dispatch(handleUnauthorized({ code: 'unauthorized' }));

/** Expires the session, and signs in to an empty account with a new id. */
async function switchAccount(email) {
  await expireSession();
  const { server: newServer } = createEnvironment();
  newServer.profile = buildProfile({ email });
  store = await createSignedInStore({ ...adapters, httpAdapter: newServer.httpAdapter });
}

/** Lists the stores on the phone that hold data of the first account. */
function listDataLocations() {
  const { files, secureStore, storage } = adapters;
  return Object.entries({ cache: storage.items, files: files.contents, key: secureStore.items })
    .filter(([, items]) => [...items.keys()].some((key) => key.includes(server.profile.id)))
    .map(([location]) => location);
}

describe('signing in to a new account with the address of an expired session', () => {
  test('erases the deleted account', async () => {
    await switchAccount(server.profile.email);

    expect(listDataLocations()).toEqual([]);
  });

  test('keeps an account with an unsent file, which a database restore may have removed', async () => {
    server.isReachable = false;
    await attachPdf();

    await switchAccount(server.profile.email);

    expect(listDataLocations()).toEqual(['cache', 'files', 'key']);
  });

  test('erases its notifications, also without the permission to schedule new ones', async () => {
    adapters.notifications.permission = 'denied';

    await switchAccount(server.profile.email);

    expect(adapters.notifications.listScheduled()).toEqual([]);
  });

  describe('if the erasure fails', () => {
    beforeEach(async () => {
      jest.spyOn(adapters.storage, 'multiRemove').mockRejectedValueOnce(new Error('disk error'));
      await switchAccount(server.profile.email);
    });

    test('still succeeds', () => {
      expect(selectIsSignedIn(store.getState())).toBe(true);
    });

    test('leaves the rest to the next sign-in', async () => {
      await switchAccount(OTHER_EMAIL);

      expect(listDataLocations()).toEqual([]);
    });
  });
});

describe('signing in with another address', () => {
  test('erases an account whose data the server has', async () => {
    await switchAccount(OTHER_EMAIL);

    expect(listDataLocations()).toEqual([]);
  });

  test.each([
    ['change', saveTrip],
    ['file', attachPdf],
  ])('keeps an account with an unsent %s', async (name, makeEdit) => {
    server.isReachable = false;
    await makeEdit();

    await switchAccount(OTHER_EMAIL);

    expect(listDataLocations()).toEqual(['cache', 'files', 'key']);
  });

  test('keeps an account whose cache cannot be read', async () => {
    jest.spyOn(adapters.storage, 'multiGet').mockRejectedValueOnce(new Error('disk error'));

    await switchAccount(OTHER_EMAIL);

    expect(listDataLocations()).toEqual(['cache', 'files', 'key']);
  });
});

test('signing in to the same account keeps its files', async () => {
  await expireSession();

  await createSignedInStore(adapters);

  expect(listDataLocations()).toContain('files');
});
