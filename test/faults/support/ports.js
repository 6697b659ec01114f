import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const HOST = '127.0.0.1';

// Below the ephemeral range, so that no other socket is given the port of a stopped service.
const FIRST_PORT = 20_000;
const PORTS_PER_WORKER = 1000;
const firstWorkerPort = FIRST_PORT + Number(process.env.JEST_WORKER_ID ?? 0) * PORTS_PER_WORKER;
let portIndex = randomInt(PORTS_PER_WORKER);

export async function findFreePort() {
  for (let attemptCount = 0; attemptCount < PORTS_PER_WORKER; attemptCount++) {
    const port = firstWorkerPort + (portIndex++ % PORTS_PER_WORKER);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`none of ${PORTS_PER_WORKER} ports from ${firstWorkerPort} is free`);
}

async function isPortFree(port) {
  const listener = createServer().listen(port, HOST);
  const [{ status }] = await Promise.allSettled([once(listener, 'listening')]);
  await once(listener.close(), 'close');
  return status === 'fulfilled';
}
