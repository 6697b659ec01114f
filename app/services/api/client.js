import { create as createAxios } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates the HTTP client that the functions of this directory take as their first parameter.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Replaces the platform's transport.
 * @param {(error: ApiError) => void} options.onUnauthorized Called if the token is refused.
 */
export function createApiClient({ apiUrl, httpAdapter, onUnauthorized }) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true },
  });
  let currentToken = null;

  /**
   * Resolves to the axios response, or rejects with an ApiError. Besides axios's config, it takes
   * isExpectedResponse, which tells the API's success from that of a captive portal.
   */
  async function sendRequest({ isExpectedResponse = hasParsedBody, ...config }) {
    const token = currentToken;
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const [result] = await Promise.allSettled([http.request({ ...config, headers })]);

    // A late response must not reach the account that signed in after it was requested.
    if (token !== currentToken) {
      throw new ApiError({ code: 'cancelled', message: 'token changed during the request' });
    }
    if (result.status === 'fulfilled') {
      if (isExpectedResponse(result.value)) return result.value;
      throw ApiError.fromUnexpectedResponse(result.value);
    }

    const error = ApiError.fromAxiosError(result.reason);
    if (token && error.status === 401) onUnauthorized(error);
    throw error;
  }

  return {
    sendRequest,
    fetchJson: async (config) => (await sendRequest(config)).data,
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
  };
}

/** axios leaves a body that is not JSON, or is empty, as a string. */
function hasParsedBody({ status, data }) {
  return status !== 200 || typeof data !== 'string';
}
