/** @returns {Promise<import('./schema').SchemaProfile>} */
export function postReceipt(api, receipt) {
  return api.fetchJson({
    method: 'POST',
    url: '/purchases',
    data: { receipt },
    isExpectedResponse: ({ data }) => typeof data?.premiumTier === 'string',
  });
}
