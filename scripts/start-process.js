const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/**
 * Resolves to { match, pid, logLines, stop } once a line of standard error matches readyPattern.
 * The other options are those of spawn.
 */
function startProcess(command, commandArguments, { readyPattern, ...options }) {
  const child = spawn(command, commandArguments, {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');
  const logLines = [];

  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      logLines.push(line);
      const match = line.match(readyPattern);
      if (match) resolve({ match, pid: child.pid, logLines, stop: stopProcess });
    });
    exit.then(() => reject(new Error(`${command} exited:\n${logLines.join('\n')}`)), reject);
  });
}

module.exports = { startProcess };
