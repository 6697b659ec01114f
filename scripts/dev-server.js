const { startProcess } = require('./start-process');

const CARGO_ARGUMENTS = [
  'run',
  '--quiet',
  '--manifest-path',
  'server/Cargo.toml',
  '--example',
  'dev',
];

/** Starts the development server on a free port. Resolves to { apiUrl, pid, stop } once it listens. */
async function startDevServer(serverArguments) {
  const { match, pid, stop } = await startProcess(
    'cargo',
    [...CARGO_ARGUMENTS, '--', ...serverArguments],
    {
      env: { ...process.env, BIND_ADDRESS: '127.0.0.1:0', RUST_LOG: 'stayward_server::http=info' },
      readyPattern: /listening on (\S+)/,
    },
  );
  return { apiUrl: match[1], pid, stop };
}

module.exports = { startDevServer };
