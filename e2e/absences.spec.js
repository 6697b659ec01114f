import { expect, test } from './support/fixtures';
import { addTrip, importTripFile } from './support/trips';

test.beforeEach(async ({ device }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.buyPremium();
  await device.openTab('Absences');
});

test('acceptance 6: 150 days in a year warn, and 40 more are over', async ({ device }) => {
  await addTrip(device, '2025-01-01', '2025-04-12');
  await addTrip(device, '2025-05-01', '2025-06-21');

  await expect(device.getText('150 of 180 days')).toBeVisible();
  await expect(device.getText('Warning')).toBeVisible();

  await addTrip(device, '2025-09-01', '2025-10-12');

  await expect(device.getText('190 of 180 days')).toBeVisible();
  await expect(device.getText('Over')).toBeVisible();
  await device.openTab('Home');
  await expect(device.getControl('button', /Days away.*190.*Over/)).toBeVisible();
  await expect(device.getText('12 Oct 2030')).toBeVisible();
});

test('acceptance 7: an overlapping trip is rejected', async ({ device }) => {
  await addTrip(device, '2025-03-01', '2025-03-10');

  await addTrip(device, '2025-03-05', '2025-03-08');

  await expect(device.getText('Overlaps an existing trip')).toBeVisible();
  await device.goBack();
  await device.tapButton('Discard changes');
  await expect(device.getControl('button', /^India/)).toHaveCount(1);
});

test('acceptance 10: a trip added offline reaches the server after reconnecting', async ({
  device,
}) => {
  await device.setOffline(true);

  await addTrip(device, '2025-03-01', '2025-03-10');

  await expect(device.getText('Waiting to sync')).toBeVisible();
  expect(await device.fetchServerRecords('absence')).toEqual([]);

  await device.setOffline(false);

  await expect
    .poll(() => device.fetchServerRecords('absence'))
    .toMatchObject([{ exitDate: '2025-03-01', returnDate: '2025-03-10', country: 'India' }]);
});

test('an imported workbook reaches the server, and its export adds nothing', async ({ device }) => {
  await importTripFile(device, 'test/fixtures/trips/several-sheets.xlsx');
  await device.tapButton('Add 2 trips');
  await expect.poll(() => device.fetchServerRecords('absence')).toHaveLength(2);
  const { path } = await device.shareFile('Export as CSV');

  await importTripFile(device, path);

  await expect(device.getText('Already in your log')).toHaveCount(2);
  await expect(device.getControl('button', 'No trips to add')).toBeDisabled();
});
