import { act, screen } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

const DELETION_NOTICE = /Your account has been deleted/;

let server, adapters;

beforeEach(async () => {
  ({ server, adapters } = await renderApp({ records: [buildApplication()] }));
  await openTab('More');
  await pressButton(/^Settings/);
  await pressButton('Delete account');
});

async function confirmDeletion(text = 'DELETE') {
  await fillField('Type DELETE to confirm', text);
  await pressButton('Delete my account');
}

test('says that a subscription must be cancelled separately', async () => {
  expect(await screen.findByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
});

test('sends nothing until the word is complete', async () => {
  await confirmDeletion('DELET');

  expect(server.requests.map(({ line }) => line)).not.toContain('DELETE /account');
});

test('accepts the word in any case, with the space that a keyboard adds', async () => {
  await confirmDeletion('Delete ');

  expect(await screen.findByText(DELETION_NOTICE)).toBeOnTheScreen();
});

test('leaves no record, secret, file or open socket on the phone', async () => {
  const { files, openSocket, secureStore, storage } = adapters;
  await files.writeFile(files.getAccountFileUri(server.profile.id, 'passport.pdf'), 'scan');
  await files.writeFile(files.createTemporaryUri('summary.pdf'), 'export');

  await confirmDeletion();
  await screen.findByText(DELETION_NOTICE);

  expect([...storage.items, ...secureStore.items, ...files.contents]).toEqual([]);
  expect(openSocket.sockets).toMatchObject([{ isClosed: true }]);
});

test('stays signed in without a connection', async () => {
  server.isReachable = false;

  await confirmDeletion();

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('finishes when the response to an earlier attempt was lost', async () => {
  server.failOnce('DELETE /account', 401, 'account_deleted');

  await confirmDeletion();

  expect(await screen.findByText(DELETION_NOTICE)).toBeOnTheScreen();
});

test('signs out when another device deletes the account', async () => {
  server.failOnce('GET /sync', 401, 'account_deleted');

  await act(() => adapters.openSocket.sockets[0].emitClose(1008));

  expect(await screen.findByText(DELETION_NOTICE)).toBeOnTheScreen();
});
