import { syncAccount } from '../../app/store/backup/syncAccount';
import { createStore } from '../../app/store/createStore';
import { requestSignInCode, signIn, signOut } from '../../app/store/session/thunks';
import { createSecureStoreFake, createStorageFake } from '../../test/adapters-fake';
import { base64Fake } from '../../test/base64-fake';
import { createBillingFake } from '../../test/billing-fake';
import { createFilesFake } from '../../test/files-fake';

/**
 * Signs in to email with the app's own store, dispatches the thunk seedAccount and syncs the result.
 *
 * @param {{ apiUrl: string, email: string, seedAccount: Function, clock?: object }} options
 */
export async function createAccount({ apiUrl, email, seedAccount, clock = { getNow: Date.now } }) {
  const { dispatch } = createStore({ ...createNodeAdapters(), apiUrl, clock });
  await dispatch(requestSignInCode(email));
  const code = await (await fetch(`${apiUrl}/dev/codes/${email}`)).text();
  await dispatch(signIn({ email, code }));
  try {
    await dispatch(syncAccount());
    await dispatch(seedAccount);
    await dispatch(syncAccount());
  } finally {
    await dispatch(signOut());
  }
}

function createNodeAdapters() {
  const files = createFilesFake();

  async function uploadFile(uri, { url, headers }) {
    const body = new FormData();
    body.append('file', new Blob([await files.readBytes(uri)]));
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.text() };
  }

  return {
    base64: base64Fake,
    billing: createBillingFake(),
    crypto,
    files: { ...files, uploadFile },
    notifications: { getPermission: async () => 'denied', eraseNotifications: async () => {} },
    secureStore: createSecureStoreFake(),
    storage: createStorageFake(),
  };
}
