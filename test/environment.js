import { createAdaptersFake, createClockFake } from './adapters-fake';
import { createServerFake } from './server-fake';
import { createStore } from '../app/store/createStore';
import { signIn } from '../app/store/session/thunks';
import { selectIsSyncing } from '../app/store/sync/slice';

/** Creates a server and one phone. Options are those of createServerFake, and adapter overrides. */
export function createEnvironment({ adapters: overrides, ...serverOptions } = {}) {
  const server = createServerFake({ clock: createClockFake(), ...serverOptions });
  return {
    server,
    adapters: createAdaptersFake({ httpAdapter: server.httpAdapter, ...overrides }),
  };
}

/** Resolves to a store that has signed in, synced and written its cache. */
export async function createSignedInStore(adapters) {
  const store = createStore(adapters);
  await store.dispatch(signIn({ email: 'user@example.com', code: '123456' }));
  await waitUntilIdle(store);
  return store;
}

/** Resolves when no sync is requested or running, and the cache is current. */
export async function waitUntilIdle(store) {
  while (selectIsSyncing(store.getState())) await waitForAction(store);
  await store.dispatch((dispatch, getState, { persistor }) => persistor.flushWrites());
}

function waitForAction(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
