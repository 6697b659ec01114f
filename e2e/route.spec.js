import { expect, test } from './support/fixtures';

test('acceptance 1: onboarding creates a route', async ({ device }) => {
  await device.signIn();

  await device.completeOnboarding();

  await expect(device.getText('733')).toBeVisible();
  await device.openTab('Roadmap');
  await expect(device.getControl('button', /^Step \d/)).toHaveCount(6);
});

test('acceptance 2: step 3 opens the Paywall for a free user', async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.openTab('Roadmap');

  await device.tapButton(/^Step 3/);

  await expect(device.getText('Stayward Premium')).toBeVisible();
});

test('acceptance 3: Canada is coming soon and cannot be selected', async ({ device }) => {
  await device.signIn();
  const canada = device.getControl('radio', /Canada/);

  await canada.click({ force: true });

  await expect(canada).not.toBeChecked();
  await expect(canada).toContainText('Coming soon');
});

test('an unanswered pathway shows both dates with their conditions', async ({ device }) => {
  await device.signIn();

  await device.completeOnboarding();

  const dates = device.getControl('button', /Earliest eligibility/);
  await expect(dates).toContainText('10 Jan 2029On a 5-year path');
  await expect(dates).toContainText('10 Jan 2034On a 10-year path');
});

test('buying premium unlocks step 3', async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.buyPremium();
  await device.openTab('Roadmap');

  await device.tapButton(/^Step 3/);

  await expect(device.getControl('checkbox', 'Life in the UK pass')).toBeVisible();
});
