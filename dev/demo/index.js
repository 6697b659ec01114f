import { createAccount } from './createAccount';
import { seedFreeAccount } from './freeAccount';
import { seedPremiumAccount } from './premiumAccount';

export const DEMO_ACCOUNTS = [
  {
    label: 'Premium demo',
    email: 'premium@example.com',
    summary: 'a Skilled Worker with trips, family, documents, jobs and a CV',
    seedAccount: seedPremiumAccount,
  },
  {
    label: 'Free demo',
    email: 'free@example.com',
    summary: 'a new arrival on a partner visa',
    seedAccount: seedFreeAccount,
  },
];

/** Leaves an existing account as it is, so that edits outlast a restart. */
export async function createMissingDemoAccounts(apiUrl) {
  for (const { email, seedAccount } of DEMO_ACCOUNTS) {
    const response = await fetch(`${apiUrl}/dev/accounts/${email}`);
    if (response.status === 404) await createAccount({ apiUrl, email, seedAccount });
  }
}
