const SECRET_NAME = 'session';

/** @returns {Promise<{ token: string, accountId: string } | null>} */
export async function loadCredentials({ secureStore }) {
  return JSON.parse(await secureStore.getItem(SECRET_NAME));
}

export function saveCredentials({ secureStore }, credentials) {
  return secureStore.setItem(SECRET_NAME, JSON.stringify(credentials));
}

export function deleteCredentials({ secureStore }) {
  return secureStore.deleteItem(SECRET_NAME);
}
