import { test as baseTest, expect } from '@playwright/test';

import { API_PORT } from './addresses';
import { Device } from './Device';

/** Expected dates and countdowns depend on today, so every device's clock starts here. */
export const START_TIME = '2027-01-08T10:00:00Z';

export const test = baseTest.extend({
  /** Opens the app on another device, with its own storage. An uncaught error fails the test. */
  openDevice: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.clock.install({ time: START_TIME });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`/?apiPort=${API_PORT}`);
      return new Device(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  device: async ({ openDevice }, provideFixture) => provideFixture(await openDevice()),
});

export { expect };
