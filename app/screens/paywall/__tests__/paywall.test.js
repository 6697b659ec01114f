import { act, screen, userEvent } from '@testing-library/react-native';

import { createBillingFake } from '../../../../test/billing-fake';
import { buildApplication } from '../../../../test/builders';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function openPaywall(billing) {
  await renderApp({ records: [buildApplication()], adapters: { billing } });
  await openTab('More');
  await pressButton(/Free plan/);
}

test.each([
  { outcome: 'refused', expected: /did not accept the payment/ },
  { outcome: 'timeout', expected: /took too long/ },
])('explains the purchase outcome $outcome', async ({ outcome, expected }) => {
  await openPaywall(createBillingFake({ outcome }));
  await screen.findByText('£29.99');

  await pressButton('Continue');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  const billing = createBillingFake();
  await billing.purchase('lifetime');
  await openPaywall(billing);

  await pressButton('Restore purchase');

  expect(await screen.findByText('Premium for life')).toBeOnTheScreen();
});

test('says when there is no purchase to restore', async () => {
  await openPaywall(createBillingFake());

  await pressButton('Restore purchase');

  expect(await screen.findByText(/no active purchase/)).toBeOnTheScreen();
});

test('says that purchases are unavailable without a billing adapter', async () => {
  await openPaywall(undefined);

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('stays open without an error after a cancelled purchase', async () => {
  await openPaywall(createBillingFake({ outcome: 'cancelled' }));
  await screen.findByText('£29.99');

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('loads the prices on Retry after a store failure', async () => {
  const billing = createBillingFake();
  jest.spyOn(billing, 'getOffers').mockRejectedValueOnce(new Error('getOffers failed'));
  await openPaywall(billing);

  await pressButton(/Retry/);

  expect(await screen.findByText('£29.99')).toBeOnTheScreen();
});

test('closes no other screen when a purchase completes after the Paywall was closed', async () => {
  const billing = createBillingFake();
  const purchase = await billing.purchase('yearly');
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(billing, 'purchase').mockReturnValue(promise);
  await openPaywall(billing);
  await screen.findByText('£29.99');
  // Unlike pressButton, userEvent does not wait for the handler's promise.
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await pressButton('Close');
  await pressButton(/^Documents/);

  await act(async () => resolve(purchase));

  await screen.findByText('Premium is on. Thank you.');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('preselects an offer that the store sells', async () => {
  const billing = createBillingFake();
  const offers = await billing.getOffers();
  jest.spyOn(billing, 'getOffers').mockResolvedValue(offers.filter(({ id }) => id !== 'yearly'));

  await openPaywall(billing);

  expect(await screen.findByRole('radio', { name: /^Monthly/ })).toBeChecked();
});
