import { readdirSync } from 'node:fs';

import { Client } from './Client';
import { Database } from './Database';
import { ObjectStore } from './ObjectStore';
import { Phone } from './Phone';
import { findFreePort } from './ports';
import { Server } from './Server';
import { createEmail, ServerEnvironment } from './ServerEnvironment';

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

class Deployment extends ServerEnvironment {
  async start({ hasObjectStore = false } = {}) {
    this.database = await this.startService(await Database.create(this.createDirectory()));
    await this.prepareSettings(this.database.url);
    if (hasObjectStore) {
      this.objectStore = await this.startService(await ObjectStore.create(this.createDirectory()));
      Object.assign(this.settings, this.objectStore.settings);
    }
    this.server = await this.startServer();
  }

  async startServer(settings) {
    return this.startService(new Server(await findFreePort(), { ...this.settings, ...settings }));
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
    return this.startService(new Phone(client.server.url, credentials));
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
}
