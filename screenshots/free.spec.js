import { failAdapter } from './support/faults';
import { test } from './support/fixtures';
import { seedFreeAccount } from '../dev/demo/freeAccount';

test('locked features', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedFreeAccount);
  await captureScreen('home', 'Readiness');

  await device.openTab('Roadmap');
  await captureScreen('roadmap', 'Next step');

  await device.openTab('Absences');
  await captureScreen('absences', 'See Premium');

  await device.openTab('Jobs');
  await captureScreen('jobs', 'See Premium');

  await device.tapButton('CV Studio');
  await captureScreen('cv', 'Match your CV to a job');

  await device.goBack();
  await device.openTab('More');
  await device.tapButton(/^Family/);
  await captureScreen('family', 'Your family in one account');

  await device.goBack();
  await device.tapButton(/^Backup/);
  await captureScreen('backup', 'Keep your own copy');
});

test('the Paywall', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedFreeAccount);
  await device.openTab('More');
  await device.tapButton(/Free plan/);
  await captureScreen('paywall', 'Lifetime');

  for (const outcome of ['refused', 'timeout']) {
    await failAdapter(device, {
      adapterName: 'billing',
      methodName: 'purchase',
      code: `billing_${outcome}`,
    });
    await device.tapButton('Continue');
    await captureScreen(`paywall-${outcome}`, 'Lifetime');
  }
});

test('prices that fail to load', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedFreeAccount);
  await failAdapter(device, {
    adapterName: 'billing',
    methodName: 'getOffers',
    code: 'billing_timeout',
  });
  await device.openTab('More');
  await device.tapButton(/Free plan/);
  await captureScreen('paywall-no-prices', 'Retry');
});
