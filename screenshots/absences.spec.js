import { failRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { CITIZENSHIP_ROUTE } from '../e2e/support/Device';
import { addTrip, importTripFile } from '../e2e/support/trips';

const WORKBOOK_PATH = 'test/fixtures/trips/several-sheets.xlsx';

test('the trip log and form', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Absences');
  await captureScreen('log', 'Plan a trip');

  await device.tapButton(/^Spain/);
  await captureScreen('trip', 'Save trip');

  await device.tapButton('Delete trip');
  await captureScreen('trip-delete', 'Delete trip?');

  await device.tapButton('Close');
  await device.tapButton(/^Permitted absence/);
  await captureScreen('permitted-reason', 'Helping in a humanitarian crisis');

  await device.tapButton('Close');
  await device.goBack();
  await device.tapButton('New trip');
  await captureScreen('trip-new', 'Who travels');

  await device.tapButton(/^Country:/);
  await device.fillField('Search countries', 'ind');
  await captureScreen('country', 'India');

  await device.tapButton('India');
  await device.pickDate('Leave the UK', '2026-11-20');
  await device.pickDate('Return', '2026-11-25');
  await captureScreen('trip-overlap', 'Overlaps an existing trip');
});

test('an empty log and an import', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.openTab('Absences');
  await captureScreen('empty', 'No trips logged');

  await device.tapButton('Import trips');
  await captureScreen('import', 'Choose a file');

  await device.fillField(
    'Or paste your trips',
    'Country,Left,Returned\nSpain,11/04/2025,20/04/2025\nFrance,19/06/2025,14/06/2025',
  );
  await device.tapButton('Preview trips');
  await captureScreen('import-preview', 'Add 1 trip');

  await device.tapButton(/France/);
  await captureScreen('import-correction', 'Update row');

  await device.tapButton('Close');
  await device.setOffline(true);
  await device.tapButton('Add 1 trip');
  await captureScreen('pending', 'Waiting to sync');
});

test('importing a file', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Absences');
  await importTripFile(device, 'assets/icon.png');
  await captureScreen('import-failed', /^This is not an Excel/);

  await device.pickFiles('Choose a file', WORKBOOK_PATH);
  await captureScreen('import-workbook', 'Sheet');

  await device.tapButton(/^several-sheets.xlsx/);
  await device.page.evaluate(() => {
    globalThis.devAdapters.files.readBytes = () => new Promise(() => {});
  });
  await device.pickFiles('Choose a file', WORKBOOK_PATH);
  await captureScreen('import-progress', 'Opening your trips');
});

test('the citizenship limits, and a refused trip', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding(CITIZENSHIP_ROUTE);
  await device.buyPremium();
  await device.openTab('Absences');
  await failRequests(device, '/records/absence/*', { status: 409, code: 'absence_overlap' });
  await addTrip(device, '2026-06-01', '2026-08-20');
  await captureScreen('citizenship-refused', 'Overlaps an existing trip');
});

test('days over the limit', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Absences');
  await addTrip(device, '2026-09-10', '2026-10-25');
  await captureScreen('over', 'Over');

  await device.openTab('More');
  await device.tapButton(/^Eligibility/);
  await captureScreen('over-eligibility', 'How we worked it out');
});

test('the trip planner', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.openTab('Absences');
  await addTrip(device, '2026-08-01', '2026-11-20');
  await device.tapButton(/^Plan a trip/);
  await device.pickDate('Leave the UK', '2027-02-01');
  await device.pickDate('Return', '2027-03-25');
  await captureScreen('planner', /be back in the UK by/);

  await device.pickDate('Return', '2027-06-01');
  await captureScreen('planner-over', /229 of 180/);
});
