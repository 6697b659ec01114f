import { AxiosError } from 'axios';

import { createApiClient } from '../client';
import { requestAnalysis, requestDraft } from '../cv';
import { fetchSyncPage } from '../records';

/** Like axios's own adapters, it rejects once config.timeout has passed without a response. */
function stallRequest({ timeout }) {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)), timeout);
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['a pull', 15_000, (api) => fetchSyncPage(api, 0)],
  ['an analysis', 32_000, (api) => requestAnalysis(api, {})],
  ['a draft', 32_000, (api) => requestDraft(api, {})],
])('%s times out after %i ms', async (name, expectedMs, callApi) => {
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter: stallRequest });
  const startMs = Date.now();

  const [{ reason }] = await Promise.allSettled([callApi(api), jest.runAllTimersAsync()]);

  expect([reason.code, Date.now() - startMs]).toEqual(['timeout', expectedMs]);
});
