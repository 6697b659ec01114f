import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { userInfo } from 'node:os';

import { findFreePort, HOST } from './ports';
import { waitUntil } from './waitUntil';
import { runSql } from '../../../scripts/run-sql';
import { startProcess } from '../../../scripts/start-process';

const readOutput = (command, ...options) =>
  execFileSync(command, options, { encoding: 'utf8' }).trim();

const BINARY_DIRECTORY = readOutput('pg_config', '--bindir');
const INITDB_OPTIONS = ['--no-sync', '--auth=trust', '--username=stayward', '--encoding=UTF8'];

/** A new PostgreSQL cluster that runs as a child process, so no test can stop another cluster. */
export class Database {
  #process;

  static async create(directory) {
    const { uid, gid } = getClusterOwner();
    const spawnOptions = { uid, gid, cwd: directory, env: { LC_ALL: 'C.UTF-8' } };
    chownSync(directory, uid, gid);
    execFileSync(`${BINARY_DIRECTORY}/initdb`, [...INITDB_OPTIONS, directory], spawnOptions);
    return new Database(await findFreePort(), spawnOptions);
  }

  constructor(port, spawnOptions) {
    Object.assign(this, { port, spawnOptions });
    this.url = `postgres://stayward@${HOST}:${port}/postgres`;
  }

  async start() {
    const options = ['-D', '.', '-h', HOST, '-p', this.port, '--unix_socket_directories='];
    this.#process = await startProcess(`${BINARY_DIRECTORY}/postgres`, options, {
      ...this.spawnOptions,
      readyPattern: /ready to accept connections/,
    });
  }

  /** SIGINT is a clean shutdown. After SIGQUIT, the next start runs crash recovery. */
  stop(signal = 'SIGQUIT') {
    return this.#process?.stop(signal);
  }

  runSql(sql) {
    return runSql(this.url, sql);
  }

  dumpToFile(dumpPath) {
    readOutput(`${BINARY_DIRECTORY}/pg_dump`, '--format=custom', `--file=${dumpPath}`, this.url);
  }

  /** Replaces the database with an empty one, and restores dumpPath into it. */
  restoreFromFile(dumpPath) {
    runSql(
      new URL('template1', this.url).href,
      'DROP DATABASE postgres WITH (FORCE); CREATE DATABASE postgres',
    );
    readOutput(`${BINARY_DIRECTORY}/pg_restore`, `--dbname=${this.url}`, dumpPath);
  }

  /** @param {string} source The text after FROM. */
  countRows(source) {
    return Number(this.runSql(`SELECT count(*) FROM ${source}`));
  }

  /** Calls injectFault while the request waits to write to table. Settles as the request does. */
  async interruptWrite({ table, sendRequest, injectFault }) {
    const psql = spawn('psql', ['--no-psqlrc', this.url], { stdio: ['pipe', 'ignore', 'ignore'] });
    const exit = once(psql, 'close');
    const tableLocks = `pg_locks WHERE relation = '${table}'::regclass`;
    try {
      psql.stdin.write(`BEGIN; LOCK TABLE ${table} IN SHARE MODE;\n`);
      await waitUntil(() => this.countRows(`${tableLocks} AND mode = 'ShareLock'`) > 0);
      const [response] = await Promise.all([
        sendRequest(),
        waitUntil(() => this.countRows(`${tableLocks} AND NOT granted`) > 0).then(injectFault),
      ]);
      return response;
    } finally {
      psql.kill();
      await exit;
    }
  }
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (userInfo().uid !== 0) return userInfo();
  const [uid, gid] = ['-u', '-g'].map((option) => Number(readOutput('id', option, 'nobody')));
  return { uid, gid };
}
