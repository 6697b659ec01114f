import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Client } from './Client';
import { Database } from './Database';
import { MailServer } from './MailServer';
import { ObjectStore } from './ObjectStore';
import { Phone } from './Phone';
import { findFreePort } from './ports';
import { Server } from './Server';

const FATAL_LOG_PATTERN = /panicked|internal_error|memory allocation/;

/** Gives a test file its own services, and fails it if a server logs a panic or a 500. */
export function setUpDeployment(options) {
  const deployment = new Deployment();
  beforeAll(() => deployment.start(options));
  afterAll(async () => {
    await deployment.stop();
    expect(deployment.logLines.filter((line) => FATAL_LOG_PATTERN.test(line))).toEqual([]);
  });
  return deployment;
}

export const createEmail = () => `${randomUUID()}@example.com`;
export const createEncryptionKey = () => randomBytes(32).toString('base64');

class Deployment {
  #directories = [];
  #services = [];

  get logLines() {
    return this.#services.flatMap((service) => service.logLines ?? []);
  }

  async start({ hasObjectStore = false } = {}) {
    this.database = await this.#startService(await Database.create(this.#createDirectory()));
    this.mailServer = await this.#startService(new MailServer(await findFreePort()));
    if (hasObjectStore) {
      this.objectStore = await this.#startService(
        await ObjectStore.create(this.#createDirectory()),
      );
    }
    this.storageDirectory = this.#createDirectory();
    this.settings = {
      DATABASE_URL: this.database.url,
      ENCRYPTION_KEY: createEncryptionKey(),
      MAIL_FROM: 'hello@example.com',
      SMTP_URL: this.mailServer.url,
      STORAGE_URL: pathToFileURL(this.storageDirectory).href,
      ...this.objectStore?.settings,
    };
    this.server = await this.startServer();
  }

  async stop() {
    for (const service of this.#services.toReversed()) await service.stop();
    for (const directory of this.#directories) rmSync(directory, { recursive: true });
  }

  async startServer(settings) {
    return this.#startService(new Server(await findFreePort(), { ...this.settings, ...settings }));
  }

  /** Resolves to the client of a new premium account. */
  async createClient() {
    const body = await this.#requestCode(createEmail());
    const session = await new Client(this.server).fetchBody('POST /auth/verify', { body });
    this.server.runSubcommand('grant-premium', body.email, 'lifetime');
    return new Client(this.server, session);
  }

  /** Resolves to a phone that is signed in to client's account, on client's server. */
  async startPhone(client) {
    const credentials = await this.#requestCode(client.profile.email);
    return this.#startService(new Phone(client.server.url, credentials));
  }

  countStoredChunks({ profile }) {
    return readdirSync(this.storageDirectory, { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile() && entry.parentPath.includes(profile.id),
    ).length;
  }

  async #requestCode(email) {
    await new Client(this.server).fetchBody('POST /auth/code', { body: { email } });
    return { email, code: this.mailServer.getLatestCode(email) };
  }

  async #startService(service) {
    this.#services.push(service);
    await service.start();
    return service;
  }

  #createDirectory() {
    this.#directories.push(mkdtempSync(path.join(tmpdir(), 'stayward-faults-')));
    return this.#directories.at(-1);
  }
}
