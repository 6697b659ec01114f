import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { findFreePort, HOST } from './ports';
import { waitUntil } from './waitUntil';
import { startProcess } from '../../../scripts/start-process';

const BUCKET = 'stayward';
const SERVICES = ['master', 'volume', 'filer', 's3'];
const PORT_OPTIONS = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
// By default, weed listens on the machine's external address and on a fixed Iceberg port.
const WEED_OPTIONS = [
  `-ip=${HOST}`,
  `-ip.bind=${HOST}`,
  '-master.peers=none',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=32',
  '-s3',
  '-s3.port.iceberg=0',
];

/** SeaweedFS, an S3-compatible store that checks each request's signature. */
export class ObjectStore {
  #accessKeyId = 'stayward';
  #secretAccessKey = randomUUID();
  #process;

  static async create(directory) {
    const ports = {};
    for (const option of PORT_OPTIONS) ports[option] = await findFreePort();
    return new ObjectStore(directory, ports);
  }

  constructor(directory, ports) {
    Object.assign(this, { directory, ports });
    this.bucketUrl = `http://${HOST}:${ports['filer.port']}/buckets/${BUCKET}/`;
    this.settings = {
      STORAGE_URL: `s3://${BUCKET}/files`,
      S3_ENDPOINT: `http://${HOST}:${ports['s3.port']}`,
      S3_ACCESS_KEY_ID: this.#accessKeyId,
      S3_SECRET_ACCESS_KEY: this.#secretAccessKey,
    };
  }

  async start() {
    const instanceOptions = Object.entries({
      ...this.ports,
      dir: this.directory,
      'filer.localSocket': `${this.directory}/filer.sock`,
      's3.localSocket': `${this.directory}/s3.sock`,
    }).map(([option, value]) => `-${option}=${value}`);
    const options = ['-logtostderr', 'server', ...WEED_OPTIONS, ...instanceOptions];
    this.#process = await startProcess('weed', options, {
      cwd: this.directory,
      env: {
        PATH: process.env.PATH,
        HOME: this.directory,
        AWS_ACCESS_KEY_ID: this.#accessKeyId,
        AWS_SECRET_ACCESS_KEY: this.#secretAccessKey,
      },
      readyPattern: /Start Seaweed S3 API Server/,
    });
    await waitUntil(() => fetch(this.bucketUrl, { method: 'POST' }).catch(() => false));
    // After start-up, the master delays new volumes for longer than the server's S3 timeout.
    const growUrl = `http://${HOST}:${this.ports['master.port']}/vol/grow?collection=${BUCKET}&count=3`;
    await waitUntil(async () => (await fetch(growUrl)).ok);
  }

  async stop() {
    await this.#process?.stop('SIGKILL');
    // No option moves these sockets.
    for (const service of SERVICES) {
      const port = this.ports[`${service}.port.grpc`];
      rmSync(`/tmp/seaweedfs-${service}-grpc-${port}.sock`, { force: true });
    }
  }

  /** Runs runAction while the store accepts connections and answers nothing. */
  async runWhileSuspended(runAction) {
    process.kill(this.#process.pid, 'SIGSTOP');
    try {
      return await runAction();
    } finally {
      process.kill(this.#process.pid, 'SIGCONT');
    }
  }

  async hasFile(accountId, storageKey) {
    const chunkUrl = `${this.bucketUrl}files/${accountId}/${storageKey}/0`;
    return (await fetch(chunkUrl, { method: 'HEAD' })).status !== 404;
  }
}
