const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

const CARGO_ARGUMENTS = [
  'run',
  '--quiet',
  '--manifest-path',
  'server/Cargo.toml',
  '--example',
  'dev',
];

/** Starts the development server on a free port. Resolves to { apiUrl, pid, stop } once it listens. */
function startDevServer(serverArguments) {
  const server = spawn('cargo', [...CARGO_ARGUMENTS, '--', ...serverArguments], {
    env: { ...process.env, BIND_ADDRESS: '127.0.0.1:0', RUST_LOG: 'stayward_server::http=info' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'close');

  async function stop() {
    server.kill();
    await exit;
  }

  return new Promise((resolve, reject) => {
    const logLines = [];
    createInterface(server.stderr).on('line', (line) => {
      logLines.push(line);
      const apiUrl = line.match(/listening on (\S+)/)?.[1];
      if (apiUrl) resolve({ apiUrl, pid: server.pid, stop });
    });
    exit.then(() => reject(new Error(`server exited:\n${logLines.join('\n')}`)), reject);
  });
}

module.exports = { startDevServer };
