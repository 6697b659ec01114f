import { buildAbsence, buildApplication, buildRecord } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { createStore } from '../createStore';
import { queueReplaced } from '../records/queueSlice';
import { selectRecords } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectPlan } from '../route/selectors';
import { selectSessionStatus } from '../session/slice';
import { handleUnauthorized, restoreSession, signOut } from '../session/thunks';
import { syncRequested } from '../sync/slice';

let server, adapters, store;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment({ records: [buildApplication()] }));
  store = await createSignedInStore(adapters);
});

async function restartStore() {
  const restartedStore = createStore(adapters);
  await restartedStore.dispatch(restoreSession());
  return restartedStore.getState();
}

test('restores the plan without the server', async () => {
  server.isReachable = false;

  expect(selectPlan(await restartStore())).toEqual(selectPlan(store.getState()));
});

test('restores an unsent change', async () => {
  server.isReachable = false;
  const absence = store.dispatch(saveRecord(buildAbsence()));
  await waitUntilIdle(store);

  expect(selectRecords(await restartStore(), 'absence')).toEqual([absence]);
});

test('stores no readable value', () => {
  const storedText = [...adapters.storage.items.values()].map(atob).join();

  expect(storedText).not.toContain('user@example.com');
});

test('does not send a mutation that could not be persisted', async () => {
  jest.spyOn(adapters.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  store.dispatch(saveRecord(buildAbsence()));
  await waitUntilIdle(store);

  expect(server.listRecords('absence')).toEqual([]);
});

test('erases the cache and its secrets on sign-out', async () => {
  await store.dispatch(signOut());

  expect([...adapters.storage.items, ...adapters.secureStore.items]).toEqual([]);
});

test('ignores a token that survived a reinstall', async () => {
  adapters.storage.items.clear();

  expect(selectSessionStatus(await restartStore())).toBe('signed_out');
});

describe('a write that fails partway', () => {
  /** As on iOS, the other entries of the same call are still stored. */
  function failWritesOf(tableName) {
    const { multiSet } = adapters.storage;
    return jest.spyOn(adapters.storage, 'multiSet').mockImplementation(async (entries) => {
      const otherEntries = entries.filter(([key]) => !key.includes(`/${tableName}/`));
      await multiSet(otherEntries);
      if (otherEntries.length < entries.length) throw new Error('disk is full');
    });
  }

  test('does not move the cursor past a record that was not stored', async () => {
    const absence = buildAbsence();
    failWritesOf('record.absence');
    server.writeChanges([absence]);
    store.dispatch(syncRequested());
    await waitUntilIdle(store);

    const restartedStore = await createSignedInStore(adapters);

    expect(selectRecords(restartedStore.getState(), 'absence')).toEqual([absence]);
  });

  test('leaves no row of a mutation that has since left the queue', async () => {
    server.isReachable = false;
    const { multiSet } = adapters.storage;
    const failingWrite = jest
      .spyOn(adapters.storage, 'multiSet')
      .mockImplementation(async (entries) => {
        await multiSet(entries);
        throw new Error('disk is full');
      });
    store.dispatch(saveRecord(buildAbsence()));
    await waitUntilIdle(store);
    failingWrite.mockRestore();

    store.dispatch(queueReplaced([]));
    await waitUntilIdle(store);

    expect(selectRecords(await restartStore(), 'absence')).toEqual([]);
  });

  test('keeps an expired session open while a change is only in memory', async () => {
    failWritesOf('mutation');
    const absence = store.dispatch(saveRecord(buildAbsence()));
    await waitUntilIdle(store);

    await store.dispatch(handleUnauthorized({ code: 'unauthorized' }));

    expect(selectRecords(store.getState(), 'absence')).toEqual([absence]);
  });
});

test('finishes an interrupted erasure at the next start', async () => {
  const { files } = adapters;
  await files.writeFile(files.getAccountFileUri(server.profile.id, 'passport.pdf'), 'scan');
  jest.spyOn(files, 'eraseAccountFiles').mockRejectedValueOnce(new Error('app was killed'));
  await expect(store.dispatch(signOut())).rejects.toThrow('app was killed');

  await restartStore();

  expect([...files.contents, ...adapters.secureStore.items]).toEqual([]);
});

test('writes as much for a tick with 5,000 records as with 50', async () => {
  async function countTickBytes(recordCount) {
    const { id, ...fields } = selectRecords(store.getState(), 'requirement')[0];
    const requirements = Array.from({ length: recordCount }, () =>
      buildRecord('requirement', { ...fields, key: null }),
    );
    server.writeChanges(requirements);
    store.dispatch(syncRequested());
    await waitUntilIdle(store);

    const multiSet = jest.spyOn(adapters.storage, 'multiSet').mockClear();
    store.dispatch(saveRecord({ ...requirements[0], done: true }));
    await waitUntilIdle(store);
    return multiSet.mock.calls.flat(Infinity).join('').length;
  }

  const expectedByteCount = await countTickBytes(50);

  expect(expectedByteCount).toBeGreaterThan(0);
  expect(await countTickBytes(5000)).toBe(expectedByteCount);
});
