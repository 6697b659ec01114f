import { failRequests, stallRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';

test('the job board', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Jobs');
  await captureScreen('search', 'Senior Data Engineer');

  await device.tapButton('Filters');
  await captureScreen('filters', 'Filter jobs');

  await device.tapButton('Close');
  await device.tapButton(/^Senior Data Engineer/);
  await captureScreen('job', 'Example Analytics Ltd');

  await device.setOffline(true);
  await captureScreen('saved-copy', 'This is your saved copy');

  await device.setOffline(false);
  await device.goBack();
  await device.tapButton(/^Analytics Engineer/);
  await device.tapButton(/Search the register/);
  await captureScreen('sponsor-check', 'Open the register on GOV.UK');

  await device.goBack();
  await device.goBack();
  await device.openTab(/^Tracked/);
  await captureScreen('tracked', 'Analytics Engineer');

  await device.tapButton(/^Analytics Engineer/);
  await captureScreen('tracked-job', 'Stage');

  await device.goBack();
  await device.openTab('Sponsors');
  await captureScreen('sponsors-empty', 'Can they sponsor you?');

  await device.fillField('Search sponsors', 'mock meals');
  await captureScreen('sponsors', 'Specimen Foods Ltd t/a Mock Meals');
});

test('a board that is loading, failing or empty', async ({
  device,
  openAccount,
  captureScreen,
}) => {
  await openAccount(seedBareAccount());
  await stallRequests(device, '/jobs*');
  await device.openTab('Jobs');
  await captureScreen('loading', 'Sponsors');

  await failRequests(device, '/jobs*', { status: 503, code: 'database_unavailable' });
  await device.fillField('Search jobs', 'pilot');
  await captureScreen('failed', 'Retry');

  await failRequests(device, '/jobs*', { status: 403, code: 'premium_required' });
  await device.tapButton('Retry');
  await captureScreen('premium-required', 'This needs Premium');

  await device.page.unrouteAll();
  await device.tapButton('Retry');
  await captureScreen('no-match', 'No jobs found');

  await device.tapButton('Show all jobs');
  await device.tapButton('Filters');
  await device.tapButton('Leeds');
  await device.fillField('Lowest yearly salary', '41700');
  await device.tapButton('Show jobs');
  await captureScreen('filtered', 'Senior Data Engineer');

  await failRequests(device, '/jobs/*', { status: 404, code: 'not_found' });
  await device.tapButton(/^Senior Data Engineer/);
  await captureScreen('closed', 'This job has closed');

  await device.tapButton('Back to jobs');
  await device.openTab('Tracked');
  await captureScreen('tracked-empty', 'No tracked jobs');

  await device.tapButton('Track a job found elsewhere');
  await captureScreen('track-form', 'Job title');

  await device.goBack();
  await device.openTab('Search');
  await device.setOffline(true);
  await device.fillField('Search jobs', 'nurse');
  await captureScreen('offline', 'Needs connection');
});
