import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { MailServer } from './MailServer';
import { findFreePort } from './ports';

export const createEmail = () => `${randomUUID()}@example.com`;
export const createEncryptionKey = () => randomBytes(32).toString('base64');

/** @param {'debug' | 'release'} profile */
export function getBinaryPath(profile) {
  return path.resolve(process.env.CARGO_TARGET_DIR ?? 'server/target', profile, 'stayward-server');
}

/** The temporary services and directories around the production binary, for tests and benchmarks. */
export class ServerEnvironment {
  #directories = [];
  #services = [];

  get logLines() {
    return this.#services.flatMap((service) => service.logLines ?? []);
  }

  /** Starts an SMTP server, creates a storage directory, and lists both in this.settings. */
  async prepareSettings(databaseUrl) {
    this.mailServer = await this.startService(new MailServer(await findFreePort()));
    this.storageDirectory = this.createDirectory();
    this.settings = {
      DATABASE_URL: databaseUrl,
      ENCRYPTION_KEY: createEncryptionKey(),
      MAIL_FROM: 'hello@example.com',
      SMTP_URL: this.mailServer.url,
      STORAGE_URL: pathToFileURL(this.storageDirectory).href,
    };
  }

  async startService(service) {
    this.#services.push(service);
    await service.start();
    return service;
  }

  createDirectory() {
    this.#directories.push(mkdtempSync(path.join(tmpdir(), 'stayward-')));
    return this.#directories.at(-1);
  }

  async stop() {
    for (const service of this.#services.toReversed()) await service.stop();
    for (const directory of this.#directories) rmSync(directory, { recursive: true });
  }
}
