import { setImmediate } from 'node:timers/promises';

import { backUpDatabase, executeSql, restoreDatabase } from './database';
import { Device } from './Device';
import { EditLog } from './EditLog';
import { Network } from './Network';
import { createRandom } from './random';
import { discardRefusedTrips, editRecords } from './userActions';
import {
  mutationRetried,
  selectHeldMutations,
  selectQueue,
} from '../../app/store/records/queueSlice';
import { selectRevisionId } from '../../app/store/records/recordsSlice';
import { selectIsSignedIn } from '../../app/store/session/slice';
import { refreshRequested, selectSyncError } from '../../app/store/sync/slice';

const DEVICE_COUNT = 3;
const CLOCK_SKEWS_MINUTES = [-1440, -60, -2, 0, 2, 60, 1440];
const MAX_RECOVERY_ROUNDS = 10;
const MAX_PACKETS_PER_ROUND = 3000;

// Selectors memoize in their modules, so each device needs its own copy of them.
const STORE_FACTORIES = [];
for (let index = 0; index < DEVICE_COUNT; index++) {
  jest.isolateModules(() =>
    STORE_FACTORIES.push(require('../../app/store/createStore').createStore),
  );
}

const EVENTS = {
  deliverPacket: { weight: 240, applyEvent: ({ network }) => network.deliverPacket() },
  dropPacket: { weight: 12, applyEvent: ({ network }) => network.dropPacket() },
  interceptPacket: { weight: 6, applyEvent: ({ network }) => network.interceptPacket() },
  repeatWrite: { weight: 12, applyEvent: ({ network }) => network.repeatWrite() },
  editRecords: { weight: 50, applyEvent: editRecords },
  discardRefusedTrips: { weight: 2, applyEvent: discardRefusedTrips },
  enterForeground: {
    weight: 20,
    applyEvent: ({ device }) => device.store.dispatch(refreshRequested()),
  },
  fireRetryTimers: { weight: 10, applyEvent: () => jest.runOnlyPendingTimers() },
  restartApp: { weight: 10, applyEvent: restartApp },
  skewClock: { weight: 8, applyEvent: skewClock },
  changeStorageHealth: { weight: 10, applyEvent: changeStorageHealth },
  expireSession: { weight: 2, applyEvent: expireSession },
  signIn: { weight: 30, applyEvent: ({ device }) => device.startSignIn() },
};
const EVENT_WEIGHTS = Object.fromEntries(
  Object.entries(EVENTS).map(([name, { weight }]) => [name, weight]),
);

/** Three devices of one premium account, and the faults between them and the real server. */
export class Simulation {
  editLog = new EditLog();
  devices = [];

  constructor({ apiUrl, seed }) {
    this.apiUrl = apiUrl;
    this.email = `seed-${seed}@example.com`;
    this.random = createRandom(seed);
    this.network = new Network(this.random);
  }

  async setUpAccount() {
    // Keeps the database small, and with it the backups.
    executeSql('DELETE FROM accounts');
    for (const createStore of STORE_FACTORIES) await this.#addDevice(createStore);
    executeSql("UPDATE accounts SET premium_tier = 'lifetime'");
  }

  async #addDevice(createStore) {
    const device = new Device(this, createStore);
    this.devices.push(device);
    await device.startApp();
    await device.startSignIn();
    await this.#drainNetwork();
  }

  async runRandomEvents(eventCount) {
    for (let index = 0; index < eventCount; index++) {
      const { applyEvent } = EVENTS[this.random.pickWeightedKey(EVENT_WEIGHTS)];
      await applyEvent({ ...this, device: this.random.pickItem(this.devices) });
      await this.#observeDevices();
    }
  }

  /** Runs events whose writes the server then loses. */
  async runRolledBackEvents(eventCount) {
    backUpDatabase();
    await this.runRandomEvents(eventCount);
    restoreDatabase();
  }

  /** Ends the faults, and syncs until a whole round finds every device with nothing to send. */
  async recoverDevices() {
    const getRevisionIds = () => this.devices.map(({ state }) => selectRevisionId(state)).join();
    for (let round = 0; round < MAX_RECOVERY_ROUNDS; round++) {
      const initialRevisionIds = getRevisionIds();
      for (const device of this.devices) await this.#recoverDevice(device);
      if (getRevisionIds() === initialRevisionIds && this.devices.every(isSynced)) return;
    }
    const queues = JSON.stringify(this.devices.map(({ state }) => selectQueue(state)));
    throw new Error(`devices are not synced after ${MAX_RECOVERY_ROUNDS} rounds: ${queues}`);
  }

  async #drainNetwork() {
    await this.#observeDevices();
    for (let packetCount = 0; !this.network.isIdle; packetCount++) {
      if (packetCount > MAX_PACKETS_PER_ROUND) throw new Error('devices do not stop sending');
      await this.network.deliverPacket();
      await this.#observeDevices();
    }
  }

  async #recoverDevice(device) {
    device.isStorageFailing = false;
    await device.startSignIn();
    selectHeldMutations(device.state).forEach(({ id }) =>
      device.store.dispatch(mutationRetried(id)),
    );
    device.store.dispatch(refreshRequested());
    await this.#drainNetwork();
    discardRefusedTrips({ ...this, device });
    await this.#observeDevices();
  }

  /** The fake adapters use only promises, so one turn of the event loop finishes a device's work. */
  async #observeDevices() {
    await setImmediate();
    for (const device of this.devices) {
      device.recordDurableQueue();
      this.editLog.observeChanges(selectQueue(device.state).flatMap(({ changes }) => changes));
    }
  }
}

function isSynced({ state }) {
  return selectIsSignedIn(state) && !selectSyncError(state) && selectQueue(state).length === 0;
}

function restartApp({ device, editLog }) {
  editLog.waiveChanges(device.killApp());
  return device.startApp();
}

function skewClock({ device, random }) {
  device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MINUTES) * 60_000;
}

function changeStorageHealth({ device, random }) {
  device.isStorageFailing = random.nextInteger(3) === 0;
}

function expireSession({ device: { token } }) {
  if (!token) return;
  const [sessionId] = token.split('.');
  executeSql(`UPDATE sessions SET last_used_at = '2020-01-01' WHERE id = '${sessionId}'`);
}
