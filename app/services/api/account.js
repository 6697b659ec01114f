const NO_CONTENT = 204;

export function requestAccountDeletion(api) {
  return api.sendRequest({
    method: 'DELETE',
    url: '/account',
    isExpectedResponse: ({ status }) => status === NO_CONTENT,
  });
}
