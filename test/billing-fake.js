import { AppError } from '../app/services/AppError';

const OFFERS = [
  { id: 'monthly', price: 4.99, formattedPrice: '£4.99' },
  { id: 'yearly', price: 29.99, formattedPrice: '£29.99' },
  { id: 'lifetime', price: 69.99, formattedPrice: '£69.99' },
];

/**
 * Issues receipts that the development server's verifier accepts.
 *
 * @param {{ outcome?: 'success' | 'cancelled' | 'refused' | 'timeout' }} [options]
 * @returns {import('../app/adapters').Billing}
 */
export function createBillingFake({ outcome = 'success' } = {}) {
  let lastPurchase = null;
  return {
    getOffers: async () => OFFERS,
    restore: async () => lastPurchase,
    async purchase(offerId) {
      if (outcome === 'cancelled') return null;
      if (outcome !== 'success')
        throw new AppError(`billing_${outcome}`, `purchase outcome is ${outcome}`);
      lastPurchase = { receipt: `fake:${offerId}:${Math.random().toString(36).slice(2)}` };
      return lastPurchase;
    },
  };
}
