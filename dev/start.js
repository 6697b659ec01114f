/** Runs the development server and Metro until either exits or the user presses Ctrl-C. */

const { spawn } = require('node:child_process');
const { setTimeout: sleep } = require('node:timers/promises');

const { createMissingDemoAccounts, DEMO_ACCOUNTS } = require('./demo');

const apiPort = process.env.BIND_ADDRESS?.split(':').at(-1) ?? '8080';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const apiUrl = `http://127.0.0.1:${apiPort}`;
const children = [];

function stopChildren() {
  for (const child of children) child.kill('SIGINT');
}

function startChild(command, args) {
  const env = { ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

/** Resolves to false if the server exits before it is healthy. */
async function waitUntilHealthy(server) {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(250);
  }
  return false;
}

async function startDevelopment() {
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  console.log('Building the server. The first build takes a few minutes.');
  const server = startChild('cargo', [
    'run',
    '--quiet',
    '--manifest-path=server/Cargo.toml',
    '--example=dev',
  ]);
  if (!(await waitUntilHealthy(server))) return;
  await createMissingDemoAccounts(apiUrl).catch((error) =>
    console.error('Creating the demo accounts failed.', error),
  );

  const demoLines = DEMO_ACCOUNTS.map(
    ({ label, email, summary }) => `  ${label.padEnd(17)}${email}: ${summary}`,
  );
  console.log(`
  API              http://localhost:${apiPort}
  Browser preview  http://localhost:${metroPort}
  Phone            Open the development build on this network, and scan the code below
  Sign in          Use a demo address or any other. Tap Send code, and the code is printed here
${demoLines.join('\n')}
`);
  startChild(process.execPath, [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    `--port=${metroPort}`,
  ]);
}

startDevelopment();
