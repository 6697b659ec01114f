import { base64Fake } from './base64-fake';
import { createBillingFake } from './billing-fake';
import { TODAY } from './builders';
import { cryptoFake } from './crypto-fake';
import { createFileAdaptersFake } from './files-fake';
import { createNotificationsFake } from './notifications-fake';
import { createOpenSocketFake } from './socket-fake';

/** Starts at noon on TODAY in the local time zone, and advances with Date.now. */
export function createClockFake(offsetMs = 0) {
  const startMs = Date.now();
  return { getNow: () => new Date(`${TODAY}T12:00`).getTime() + offsetMs + Date.now() - startMs };
}

/** One phone's adapters. Passing them to a second store or App simulates a restart. */
export function createAdaptersFake(overrides) {
  return {
    base64: base64Fake,
    billing: createBillingFake(),
    clock: createClockFake(),
    crypto: cryptoFake,
    deviceLock: {
      isEnrolled: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
      setPreviewHidden: jest.fn(async () => {}),
    },
    fileSaver: { saveFile: jest.fn(async () => true) },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    network: createNetworkFake(),
    notifications: createNotificationsFake(),
    openSocket: createOpenSocketFake(),
    print: { renderPdf: jest.fn(async (html) => new TextEncoder().encode(`%PDF-${html}`)) },
    secureStore: createSecureStoreFake(),
    storage: createStorageFake(),
    wakeLock: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    ...createFileAdaptersFake(overrides?.httpAdapter),
    ...overrides,
  };
}

function createNetworkFake() {
  const listeners = new Set();
  return {
    setOnline: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createSecureStoreFake() {
  const items = new Map();
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => items.set(name, value),
    deleteItem: async (name) => items.delete(name),
  };
}

export function createStorageFake() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
