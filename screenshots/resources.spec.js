import { test } from './support/fixtures';
import { seedFreeAccount } from '../dev/demo/freeAccount';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';

test('links, guides and solicitors', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Resources/);
  await captureScreen('links', 'Skilled Worker visa');

  await device.openTab('Guides');
  await captureScreen('guides', 'How time abroad is counted');

  await device.tapButton(/^How time abroad is counted/);
  await captureScreen('guide', 'How time abroad is counted');

  await device.goBack();
  await device.openTab('Solicitors');
  await captureScreen('solicitors', 'Example Immigration Law');

  await device.tapButton(/^City:/);
  await captureScreen('city-filter', 'Filter by city');

  await device.tapButton('Manchester');
  await device.fillField('Search solicitors', 'Inverness');
  await captureScreen('no-match', 'No solicitors found');

  await device.openTab('Saved');
  await captureScreen('saved', 'Example Immigration Law');
});

test('nothing saved, offline', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedFreeAccount);
  await device.openTab('More');
  await device.tapButton(/^Resources/);
  await device.openTab('Saved');
  await captureScreen('saved-empty', 'Nothing saved yet');

  await device.setOffline(true);
  await device.openTab('Solicitors');
  await captureScreen('offline', 'Needs connection');
});
