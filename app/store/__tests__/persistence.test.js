import { buildAbsence, buildApplication } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { createStore } from '../createStore';
import { selectRecords } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectPlan } from '../route/selectors';
import { selectSessionStatus } from '../session/slice';
import { restoreSession, signOut } from '../session/thunks';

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
