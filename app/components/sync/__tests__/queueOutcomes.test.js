/** One group of tests for each row of the queue table in docs/sync.md. */

import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { mockAppState } from '../../../../test/appState';
import { buildApplication, buildProfile } from '../../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { createHttpError } from '../../../../test/server-fake';

const PUT_RECORD = 'PUT /records/{type}/{id}';
const FIRST_ITEM = 'Current passport';

let server, adapters, setAppState;

beforeEach(async () => {
  setAppState = mockAppState();
  ({ server, adapters } = await renderApp({ records: [buildApplication()] }));
  await pressButton(/^Next: Save your visa records/);
});

async function tickItemAndFail(error) {
  const writeRecord = jest.fn(({ body }) => server.writeChanges([body]));
  server.setHandler(PUT_RECORD, writeRecord.mockRejectedValueOnce(error));
  await pressControl('checkbox', FIRST_ITEM);
}

function listServerTicks() {
  return server.listRecords('requirement').flatMap(({ done, title }) => (done ? [title] : []));
}

function waitForServerTicks(expectedTitles) {
  return waitFor(() => expect(listServerTicks()).toEqual(expectedTitles));
}

async function signIn() {
  await fillField('E-mail address', 'user@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');
  await screen.findByRole('button', { name: /^Next:/ });
}

describe('a temporary failure', () => {
  describe.each([
    ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
    ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT)],
    ['429', createHttpError(429, 'too_many_requests')],
    ['503', createHttpError(503, 'database_unavailable')],
  ])('%s', (name, error) => {
    beforeEach(() => tickItemAndFail(error));

    test('shows the change as waiting', async () => {
      expect(screen.getByRole('checkbox', { name: FIRST_ITEM })).toBeChecked();
      expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
      expect(
        screen.getByText('We cannot reach Stayward. 1 change will sync later.'),
      ).toBeOnTheScreen();
    });

    test('retries the change', async () => {
      await waitForServerTicks([FIRST_ITEM]);

      expect(screen.queryByText(/Waiting to sync|cannot reach/)).toBeNull();
    });
  });

  test('retries on reconnection, without the backoff delay', async () => {
    await act(() => adapters.network.setOnline(false));
    await tickItemAndFail(new AxiosError());
    expect(screen.getByText('You are offline. 1 change will sync later.')).toBeOnTheScreen();

    await act(() => adapters.network.setOnline(true));

    expect(listServerTicks()).toEqual([FIRST_ITEM]);
  });

  test('retries on return to the foreground, without the backoff delay', async () => {
    await tickItemAndFail(new AxiosError());
    expect(listServerTicks()).toEqual([]);

    await setAppState('active');

    expect(listServerTicks()).toEqual([FIRST_ITEM]);
  });
});

describe('clock_skew', () => {
  test('sends the change again without a message', async () => {
    await tickItemAndFail(createHttpError(422, 'clock_skew'));

    expect(listServerTicks()).toEqual([FIRST_ITEM]);
    expect(screen.queryByText(/sync/)).toBeNull();
  });
});

describe('401', () => {
  beforeEach(() => tickItemAndFail(createHttpError(401, 'unauthorized')));

  test('opens Sign-in and says that changes are kept', async () => {
    expect(await screen.findByText(/changes on this phone are kept/)).toBeOnTheScreen();
  });

  test('sends the change when the same account signs in', async () => {
    await signIn();

    await waitForServerTicks([FIRST_ITEM]);
  });

  test('neither shows nor sends the change to another account', async () => {
    server.profile = buildProfile();

    await signIn();
    await pressButton(/^Next: Save your visa records/);

    expect(screen.getByRole('checkbox', { name: FIRST_ITEM })).not.toBeChecked();
    expect(listServerTicks()).toEqual([]);
  });
});

describe('401 account_deleted', () => {
  test('erases the data on the phone and says so', async () => {
    await tickItemAndFail(createHttpError(401, 'account_deleted'));

    expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
    expect([...adapters.storage.items, ...adapters.secureStore.items]).toEqual([]);
  });
});

describe('403 premium_required', () => {
  beforeEach(() => tickItemAndFail(createHttpError(403, 'premium_required')));

  test('opens the Paywall only after a tap', async () => {
    expect(await screen.findByText('This needs Premium.')).toBeOnTheScreen();
    expect(screen.queryByText('Stayward Premium')).toBeNull();

    await pressButton('Renew Premium');

    expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
  });

  test('sends the change after renewal', async () => {
    await pressButton('Renew Premium');
    await pressControl('radio', /Lifetime/);
    await pressButton('Continue');

    await waitForServerTicks([FIRST_ITEM]);
  });

  test('sends later changes', async () => {
    await pressControl('checkbox', /eVisa/);

    await waitForServerTicks([expect.stringContaining('eVisa')]);
  });
});

describe('another 4xx', () => {
  beforeEach(() => tickItemAndFail(createHttpError(422, 'validation_failed')));

  test('shows the cause, and sends later changes', async () => {
    await pressControl('checkbox', /eVisa/);

    await waitForServerTicks([expect.stringContaining('eVisa')]);
    expect(screen.getByText(/Some details were not accepted/)).toBeOnTheScreen();
  });

  test('sends the record after Edit', async () => {
    await pressButton('Edit');
    await fillField('Notes', 'Renewed');
    await pressButton('Save');

    await waitForServerTicks([FIRST_ITEM]);
    expect(screen.queryByText(/could not be synced/)).toBeNull();
  });

  test("shows the server's version after Discard", async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(screen.getByRole('checkbox', { name: FIRST_ITEM })).not.toBeChecked();
  });

  test('can be tried again from the banner', async () => {
    await pressButton(/1 change could not be synced/);
    await pressButton('Try again');

    await waitForServerTicks([FIRST_ITEM]);
  });
});
