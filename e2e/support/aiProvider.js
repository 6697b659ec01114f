import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';

import { API_URL } from './addresses';
import { getDatabaseUrl } from '../../scripts/database-url';

/**
 * Starts a mock of an OpenAI-compatible provider, and a second instance of the server that uses it.
 * Both instances share the database, so device's session is valid on the one that gets /ai/ requests.
 */
export async function startAiProvider(device) {
  const replies = [];
  const mock = createServer((request, response) => {
    const { status, body } = replies.shift();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');

  const server = spawnServer(`http://127.0.0.1:${mock.address().port}/v1`);
  const serverUrl = await readServerUrl(server);
  await device.page.route(`${API_URL}/ai/*`, (route) =>
    route.continue({ url: route.request().url().replace(API_URL, serverUrl) }),
  );

  return {
    queueOutput: (output) => replies.push({ status: 200, body: buildCompletion(output) }),
    queueFailure: (status) =>
      replies.push({ status, body: { error: { message: 'mock failure' } } }),
    stopServers() {
      server.kill();
      mock.close();
    },
  };
}

function spawnServer(providerUrl) {
  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl('stayward_e2e'),
    BIND_ADDRESS: '127.0.0.1:0',
    AI_BASE_URL: providerUrl,
    AI_MODEL: 'mock',
    RUST_LOG: 'stayward_server::http=info',
  };
  const cargoArguments = [
    'run',
    '--quiet',
    '--manifest-path',
    'server/Cargo.toml',
    '--example',
    'dev',
  ];
  return spawn('cargo', cargoArguments, { env });
}

async function readServerUrl(server) {
  for await (const line of createInterface({ input: server.stderr })) {
    const [, url] = line.match(/listening on (\S+)/) ?? [];
    if (url) return url;
  }
  throw new Error('server exited before logging its address');
}

function buildCompletion(output) {
  const message = { role: 'assistant', content: JSON.stringify(output), refusal: null };
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_700_000_000,
    model: 'mock',
    choices: [{ index: 0, finish_reason: 'stop', message }],
  };
}
