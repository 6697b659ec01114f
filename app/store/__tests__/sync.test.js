import { createAdaptersFake, createClockFake } from '../../../test/adapters-fake';
import { buildAbsence, buildDependant } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { createHttpError } from '../../../test/server-fake';
import { selectHeldMutations, selectQueue } from '../records/queueSlice';
import { selectRecords } from '../records/selectors';
import { deleteRecord, saveRecord, saveRecords } from '../records/thunks';
import { signIn, signOut } from '../session/thunks';
import { selectSyncError, syncRequested } from '../sync/slice';

const HOUR_MS = 3_600_000;
const PUT_RECORD = 'PUT /records/{type}/{id}';
const TRIP = buildAbsence();

let server, adapters, store;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment({ records: [TRIP] }));
  store = await createSignedInStore(adapters);
});
afterEach(() => jest.clearAllTimers());

async function dispatchAndSync(action) {
  const result = store.dispatch(action);
  await waitUntilIdle(store);
  return result;
}

const listServerReasons = () => server.listRecords('absence').map(({ reason }) => reason);
const listShownTrips = () => selectRecords(store.getState(), 'absence');

test('doubles the retry delay up to a minute', async () => {
  const attemptTimesMs = [];
  server.setHandler(PUT_RECORD, () => {
    attemptTimesMs.push(Date.now());
    throw createHttpError(500, 'internal_error');
  });

  await dispatchAndSync(saveRecord(TRIP));
  await jest.advanceTimersByTimeAsync(200_000);

  const delays = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('ignores a page that arrives after another account has signed in', async () => {
  const { httpAdapter } = server;
  const delay = Promise.withResolvers();
  const transport = jest.fn(httpAdapter);
  store = await createSignedInStore(createAdaptersFake({ httpAdapter: transport }));
  transport.mockImplementationOnce((config) => httpAdapter(config).finally(() => delay.promise));
  server.writeChanges([buildDependant()]);
  store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(signOut());
  transport.mockImplementation(createEnvironment().server.httpAdapter);
  await store.dispatch(signIn({ email: 'other@example.com', code: '123456' }));

  delay.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectRecords(store.getState(), 'dependant')).toEqual([]);
  expect(selectSyncError(store.getState())).toBeNull();
});

test('does not send a mutation whose session ended during its cache write', async () => {
  store.dispatch(saveRecord({ ...TRIP, reason: 'unsent' }));

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listServerReasons()).toEqual(['']);
  expect([...adapters.storage.items]).toEqual([]);
});

describe('edits with the same edit time', () => {
  test('the second edit on one device wins', async () => {
    store.dispatch(saveRecord({ ...TRIP, reason: 'first' }));
    await dispatchAndSync(saveRecord({ ...TRIP, reason: 'second' }));

    expect(listServerReasons()).toEqual(['second']);
  });

  test('the last change in one action wins', async () => {
    await dispatchAndSync(saveRecords(['first', 'second'].map((reason) => ({ ...TRIP, reason }))));

    expect(listServerReasons()).toEqual(['second']);
  });

  test("a device adopts another's edit that reached the server first", async () => {
    const edit = store.dispatch(saveRecord({ ...TRIP, reason: 'second' }));
    server.writeChanges([{ ...edit, reason: 'first' }]);
    await waitUntilIdle(store);

    expect(listShownTrips()).toMatchObject([{ reason: 'first' }]);
    expect(selectQueue(store.getState())).toEqual([]);
  });
});

describe('a clock that jumped ahead', () => {
  async function editOffline(reason, clockOffsetMs) {
    server.isReachable = false;
    adapters.clock = createClockFake(clockOffsetMs);
    await dispatchAndSync(saveRecord({ ...TRIP, reason }));
  }

  async function restoreConnection() {
    server.isReachable = true;
    server.failOnce(PUT_RECORD, 422, 'clock_skew');
    await dispatchAndSync(syncRequested());
  }

  test('does not let an edit win over a later one from another device', async () => {
    const laterTime = new Date(adapters.clock.getNow() + HOUR_MS).toISOString();
    await editOffline('earlier', 24 * HOUR_MS);
    server.writeChanges([{ ...TRIP, reason: 'later', updatedAt: laterTime }]);
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);

    await restoreConnection();

    expect(listServerReasons()).toEqual(['later']);
  });

  test('keeps an edit later than the refused one that it replaced', async () => {
    adapters.clock = createClockFake(60_000);
    server.failOnce(PUT_RECORD, 409, 'absence_overlap');
    const refusedEdit = await dispatchAndSync(saveRecord({ ...TRIP, reason: 'refused' }));
    await editOffline('replacement', HOUR_MS);
    await restoreConnection();

    // A delayed copy of the refused request succeeds.
    server.writeChanges([refusedEdit]);

    expect(listServerReasons()).toEqual(['replacement']);
  });

  test('does not change an updatedAt that the server may have accepted', async () => {
    await editOffline('slightly ahead', 60_000);
    const expectedTrips = listShownTrips();

    await restoreConnection();

    expect(server.listRecords('absence')).toEqual(expectedTrips);
  });

  test('keeps the order of the edits before and after the jump', async () => {
    await editOffline('before', 0);
    await editOffline('after', HOUR_MS);
    adapters.clock = createClockFake(24 * HOUR_MS);

    await restoreConnection();

    expect(listServerReasons()).toEqual(['after']);
  });
});

describe('a refused mutation', () => {
  test('is replaced by an edit that is refused too', async () => {
    for (const reason of ['first', 'second']) {
      server.failOnce(PUT_RECORD, 409, 'absence_overlap');
      await dispatchAndSync(saveRecord({ ...TRIP, reason }));
    }

    expect(selectHeldMutations(store.getState())).toMatchObject([
      { changes: [{ reason: 'second' }] },
    ]);
  });

  test('sends the rest of its batch once one record is deleted', async () => {
    server.failOnce('POST /records/batch', 409, 'absence_overlap');
    await dispatchAndSync(saveRecords([TRIP, buildAbsence({ reason: 'valid' })]));

    await dispatchAndSync(deleteRecord(TRIP));

    expect(listServerReasons()).toEqual(['valid']);
  });
});

describe('a database restored from a backup', () => {
  test('gets a write again that it had acknowledged', async () => {
    const writeRecord = jest.fn(({ body }) => server.writeChanges([body]));
    server.setHandler(PUT_RECORD, writeRecord.mockReturnValueOnce({ revision: 2 }));

    await dispatchAndSync(saveRecord({ ...TRIP, reason: 'acknowledged' }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(listServerReasons()).toEqual(['acknowledged']);
  });

  test('gets the edits and deletions that it lost, and keeps its newer records', async () => {
    store = await createSignedInStore(
      createAdaptersFake({ httpAdapter: (config) => server.httpAdapter(config) }),
    );
    await dispatchAndSync(deleteRecord(TRIP));
    await dispatchAndSync(saveRecord(buildAbsence({ reason: 'lost' })));
    const { profile } = server;
    ({ server } = createEnvironment({ records: [TRIP, buildAbsence({ reason: 'newer' })] }));
    server.profile = profile;
    server.failOnce('GET /sync', 409, 'cursor_ahead');

    await dispatchAndSync(syncRequested());

    expect(listServerReasons()).toEqual(['newer', 'lost']);
    expect(listShownTrips()).toEqual(server.listRecords('absence'));
  });
});
