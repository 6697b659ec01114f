import { DATABASE_NAME, dropDatabases } from './database';
import { Simulation } from './Simulation';
import { selectUnsentCount } from '../../app/store/records/queueSlice';
import { selectConfirmedTables } from '../../app/store/records/recordsSlice';
import { getDatabaseUrl } from '../../scripts/database-url';
import { startDevServer } from '../../scripts/dev-server';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 6);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const EVENTS_PER_PHASE = 150;
const BUILD_TIMEOUT_MS = 900_000;

let server;

beforeAll(async () => {
  server = await startDevServer([
    '--reset-database',
    `--database-url=${getDatabaseUrl(DATABASE_NAME)}`,
  ]);
}, BUILD_TIMEOUT_MS);
afterAll(async () => {
  await server.stop();
  dropDatabases();
});

// Retries fire only as an event. Date stays real, because the server compares it with its own clock.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test.each(SEEDS)('seed %i converges and loses no edit', async (seed) => {
  const simulation = new Simulation({ apiUrl: server.apiUrl, seed });
  await simulation.setUpAccount();

  await simulation.runRandomEvents(EVENTS_PER_PHASE);
  if (seed % 2 === 0) await simulation.runRolledBackEvents(EVENTS_PER_PHASE);
  else await simulation.runRandomEvents(EVENTS_PER_PHASE);
  await simulation.runRandomEvents(EVENTS_PER_PHASE);
  await simulation.recoverDevices();

  const serverVersions = await fetchServerVersions(simulation.devices[0].token);
  expect(simulation.editLog.findLostEdits(serverVersions)).toEqual([]);
  for (const device of simulation.devices) {
    // The network delivers nothing more, so this state comes from the device's storage.
    device.killApp();
    await device.startApp();
    const versions = Object.values(selectConfirmedTables(device.state)).flatMap(Object.values);
    expect(sortById(versions)).toEqual(sortById(serverVersions));
    expect(selectUnsentCount(device.state)).toBe(0);
  }
});

async function fetchServerVersions(token) {
  const response = await fetch(`${server.apiUrl}/sync`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { records, tombstones, hasMore } = await response.json();
  expect(hasMore).toBe(false);
  return [...records, ...tombstones.map((tombstone) => ({ ...tombstone, deleted: true }))];
}

function sortById(versions) {
  return versions.toSorted((left, right) => left.id.localeCompare(right.id));
}
