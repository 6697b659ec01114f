export function requestCode(api, email) {
  return api.sendRequest({ method: 'POST', url: '/auth/code', data: { email } });
}

/** @returns {Promise<import('./schema').SchemaVerifyResponse>} */
export function verifyCode(api, { email, code }) {
  return api.fetchJson({ method: 'POST', url: '/auth/verify', data: { email, code } });
}

export function deleteSession(api) {
  return api.sendRequest({ method: 'DELETE', url: '/auth/session' });
}
