const NOT_MODIFIED = 304;

/**
 * @returns {Promise<{ body: import('./schema').SchemaContent, etag: string } | null>} Null if
 *   cachedEtag is still current.
 */
export async function fetchContent(api, cachedEtag) {
  const response = await api.sendRequest({
    url: '/content',
    headers: { 'If-None-Match': cachedEtag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    isExpectedResponse: ({ status, data }) =>
      status === NOT_MODIFIED || Array.isArray(data?.templates),
  });
  return response.status === NOT_MODIFIED
    ? null
    : { body: response.data, etag: response.headers.etag };
}
