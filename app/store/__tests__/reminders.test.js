import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPushFake } from '../../../dev/push-fake';
import { buildApplication, buildVisa } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { createStore } from '../createStore';
import { selectRecords } from '../records/selectors';
import { updateApplication } from '../route/thunks';
import { handleUnauthorized, restoreSession, signOut } from '../session/thunks';
import { refreshRequested, syncRequested } from '../sync/slice';

let server, adapters, store;

beforeEach(async () => {
  ({ server, adapters } = createEnvironment({
    records: [buildApplication()],
    adapters: { push: createPushFake() },
  }));
  store = await createSignedInStore(adapters);
  await flushPromises();
});

async function dispatchAndWait(action) {
  await store.dispatch(action);
  await waitUntilIdle(store);
  await flushPromises();
}

const isExpiry = ({ title }) => title.startsWith('Your visa expires');

test('replaces the stored and scheduled reminders when the expiry changes', async () => {
  await dispatchAndWait(updateApplication({ visaExpiry: '2029-04-10' }));

  const expectedTimes = ['2029-01-10', '2029-03-11', '2029-04-03'].map(
    (date) => new Date(`${date}T09:00`),
  );
  const stored = server.listRecords('reminder').filter(isExpiry);
  const scheduled = adapters.notifications.listScheduled().filter(isExpiry);
  expect(stored.map(({ fireAt }) => new Date(fireAt))).toEqual(expectedTimes);
  expect(scheduled.map(({ fireTime }) => fireTime)).toEqual(expectedTimes);
});

test('writes no reminder after an edit that moves no date', async () => {
  const expectedReminders = server.listRecords('reminder');

  await dispatchAndWait(updateApplication({ status: 'preparing' }));

  expect(server.listRecords('reminder')).toEqual(expectedReminders);
});

test('does not answer a rewrite by a phone in another time zone', async () => {
  const [reminder] = server.listRecords('reminder');
  const rewritten = {
    ...reminder,
    fireAt: `${reminder.fireDate}T03:15:00Z`,
    updatedAt: new Date(100).toISOString(),
  };
  server.writeChanges([rewritten]);

  await dispatchAndWait(syncRequested());

  expect(server.listRecords('reminder')).toContainEqual(rewritten);
});

test.each([
  { name: 'sign-out', action: signOut() },
  { name: 'account deletion', action: handleUnauthorized({ code: 'account_deleted' }) },
])('erases the notifications on $name', async ({ action }) => {
  await dispatchAndWait(action);

  expect(adapters.notifications.listScheduled()).toEqual([]);
});

test('erases the notifications on the next start if the app is killed during sign-out', async () => {
  jest
    .spyOn(adapters.notifications, 'eraseNotifications')
    .mockReturnValueOnce(new Promise(() => {}));
  store.dispatch(signOut());
  await flushPromises();

  store = createStore(adapters);
  await dispatchAndWait(restoreSession());

  expect(adapters.notifications.listScheduled()).toEqual([]);
});

test('schedules nothing if the app returns to the foreground during sign-out', async () => {
  jest.spyOn(adapters.files, 'eraseTemporaryFiles').mockImplementationOnce(async () => {
    store.dispatch(refreshRequested());
    await flushPromises();
  });

  await dispatchAndWait(signOut());

  expect(adapters.notifications.listScheduled()).toEqual([]);
});

test('keeps the notifications of an expired session through a restart', async () => {
  await dispatchAndWait(handleUnauthorized({ code: 'unauthorized' }));

  store = createStore(adapters);
  await dispatchAndWait(restoreSession());

  expect(adapters.notifications.listScheduled().filter(isExpiry)).toHaveLength(3);
});

test('registers once with the push gateway', async () => {
  await dispatchAndWait(refreshRequested());

  expect(adapters.push.registrations).toHaveLength(1);
});

test('syncs on a push message', async () => {
  server.writeChanges([buildVisa({ startDate: '2020-01-01', expiryDate: '2021-01-01' })]);

  adapters.push.fireMessage();
  await waitUntilIdle(store);

  expect(selectRecords(store.getState(), 'visa')).toHaveLength(1);
});
