import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
// Longer than the app's longest retry delay.
const TIMEOUT_MS = 90_000;

export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) throw new Error(`false after ${TIMEOUT_MS} ms: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
