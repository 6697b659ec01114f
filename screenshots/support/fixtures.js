import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { captureState } from './captureState';
import { purchaseOffer } from '../../app/store/purchases/thunks';
import { createAccount } from '../../dev/demo/createAccount';
import { seedRoute } from '../../dev/demo/route';
import { API_URL } from '../../e2e/support/addresses';
import { test as baseTest, START_TIME } from '../../e2e/support/fixtures';

export const test = baseTest.extend({
  /** Creates an account with a thunk from dev/demo, signs device in and returns the address. */
  openAccount: ({ device }, provideFixture) =>
    provideFixture(async (seedAccount) => {
      const email = `amara.${randomUUID().slice(0, 6)}@example.com`;
      const clock = { getNow: () => Date.parse(START_TIME) };
      await createAccount({ apiUrl: API_URL, email, seedAccount, clock });
      return device.signIn(email);
    }),

  /** Captures a state under the spec file's name, once expectedText is visible. */
  captureScreen: ({ device }, provideFixture, testInfo) =>
    provideFixture(async (stateName, expectedText) => {
      await device.getText(expectedText).first().waitFor();
      await captureState(device.page, `${basename(testInfo.file, '.spec.js')}-${stateName}`);
    }),
});

/** Seeds a premium Skilled Worker who has entered nothing but a five-year visa. */
export function seedBareAccount({ elapsedDays = 1094, offerId = 'yearly' } = {}) {
  return async (dispatch) => {
    await dispatch(purchaseOffer(offerId));
    dispatch(seedRoute({ visaType: 'skilled_worker', elapsedDays, durationMonths: 60 }));
  };
}
