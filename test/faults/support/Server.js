import { execFileSync } from 'node:child_process';

import { HOST } from './ports';
import { getBinaryPath } from './ServerEnvironment';
import { startProcess } from '../../../scripts/start-process';

const BINARY_PATH = getBinaryPath('debug');
const MAX_MEMORY_KIBIBYTES = 512 * 1024;

/** One instance of the production binary. It keeps its address across restarts. */
export class Server {
  #processes = [];

  constructor(port, settings) {
    this.url = `http://${HOST}:${port}`;
    this.settings = { ...settings, BIND_ADDRESS: `${HOST}:${port}`, TOKIO_WORKER_THREADS: 4 };
  }

  get logLines() {
    return this.#processes.flatMap(({ logLines }) => logLines);
  }

  /** A write past maxFileKibibytes fails part-way, as on a full disk. */
  async start({ maxFileKibibytes = 'unlimited' } = {}) {
    // Only Linux applies the data limit to memory from mmap.
    const memoryOption = process.platform === 'linux' ? `-d ${MAX_MEMORY_KIBIBYTES}` : '';
    const script = `trap '' XFSZ; ulimit -c 0 -f ${maxFileKibibytes} ${memoryOption} && exec "$0" serve`;
    const options = { env: this.settings, readyPattern: /listening on/ };
    this.#processes.push(await startProcess('bash', ['-c', script, BINARY_PATH], options));
  }

  stop(signal = 'SIGKILL') {
    return this.#processes.at(-1)?.stop(signal);
  }

  async restart(options) {
    await this.stop();
    await this.start(options);
  }

  runSubcommand(...commandArguments) {
    execFileSync(BINARY_PATH, commandArguments, { env: this.settings });
  }

  importSamples() {
    for (const kind of ['sponsors', 'occupations', 'jobs', 'solicitors']) {
      this.runSubcommand('import', kind, `server/dev/samples/${kind}.csv`);
    }
  }
}
