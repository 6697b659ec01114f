import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildAbsence } from '../../../../test/builders';
import { requestAccountDeletion } from '../account';
import { createApiClient } from '../client';
import { fetchContent } from '../content';
import { postReceipt } from '../purchases';
import { fetchSyncPage, sendChanges } from '../records';

const onUnauthorized = jest.fn();
const putRecord = (api) => sendChanges(api, [buildAbsence()]);

let proxy;

afterEach(() => proxy.close());

/** Creates a client whose every request gets this answer from something other than the API. */
async function createInterceptedClient(status, body) {
  proxy = createServer((request, response) => response.writeHead(status).end(body));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const api = createApiClient({
    apiUrl: `http://127.0.0.1:${proxy.address().port}`,
    onUnauthorized,
  });
  api.setToken('token');
  return api;
}

describe.each(['<html>Sign in to the Wi-Fi</html>', '', '{"ok":true}'])(
  '200 with the body %j',
  (body) => {
    test.each([putRecord, fetchSyncPage, fetchContent, postReceipt, requestAccountDeletion])(
      'is not a success for %p',
      async (callApi) => {
        const api = await createInterceptedClient(200, body);

        await expect(callApi(api)).rejects.toMatchObject({
          code: 'unexpected_response',
          isRefusal: false,
        });
      },
    );
  },
);

test.each([401, 403, 404, 502])(
  'HTML with status %i is neither a refusal nor a sign-out',
  async (status) => {
    const api = await createInterceptedClient(status, '<html>Error</html>');

    await expect(putRecord(api)).rejects.toMatchObject({
      code: 'unexpected_response',
      isRefusal: false,
    });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test("a proxy's 413 is a refusal, so that it does not block the queue", async () => {
  const api = await createInterceptedClient(413, '<html>Too large</html>');

  await expect(putRecord(api)).rejects.toMatchObject({
    code: 'payload_too_large',
    isRefusal: true,
  });
});
