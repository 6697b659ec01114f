import { CITIZENSHIP_ROUTE } from './support/Device';
import { expect, test } from './support/fixtures';
import { addEarlierVisa, addPartner, choosePathway } from './support/routeActions';
import { addTrip } from './support/trips';

const SKILLED_WORKER = { visa: 'Skilled Worker', goal: 'Settlement' };

/** Returns the row of the Eligibility screen's calculation that has this title. */
function getCalculationRow(device, title) {
  return device.getText(title).locator('../..');
}

test.beforeEach(({ device }) => device.signIn());

test('Student and Graduate time does not start a Skilled Worker’s period', async ({ device }) => {
  await device.completeOnboarding({
    ...SKILLED_WORKER,
    startDate: '2025-09-01',
    expiryDate: '2030-09-01',
  });
  await device.tapButton(/^Earliest eligibility/);
  await device.tapButton(/^Your earlier visas/);

  await addEarlierVisa(device, {
    visa: 'Student',
    startDate: '2022-09-01',
    expiryDate: '2024-01-15',
  });
  await addEarlierVisa(device, {
    visa: 'Graduate',
    startDate: '2023-12-01',
    expiryDate: '2025-12-01',
  });

  await expect(device.getText('Not counted for settlement')).toHaveCount(2);
  await device.goBack();
  await expect(getCalculationRow(device, 'Your time starts')).toContainText([
    '1 Sep 2025',
    '1 Sep 2025',
  ]);
});

test('a late first entry uses 50 days, and a short visa needs an extension', async ({ device }) => {
  await device.completeOnboarding({
    ...SKILLED_WORKER,
    startDate: '2024-03-01',
    expiryDate: '2027-03-15',
    firstEntryDate: '2024-04-20',
  });

  await device.buyPremium();

  await expect(device.getControl('button', /^Days away/)).toContainText('50of 180');
  await device.openTab('Roadmap');
  await expect(device.getControl('button', /^Step 2: Extend your visa/)).toContainText(
    'Due 15 Mar 2027',
  );
});

test('a citizen’s spouse has no day limit for settlement and no wait after it', async ({
  device,
}) => {
  await device.completeOnboarding({
    visa: 'Spouse or partner',
    startDate: '2024-08-01',
    expiryDate: '2027-05-01',
    firstEntryDate: '2024-10-15',
    goal: 'Citizenship',
    residenceStartDate: '2024-10-15',
    hasBritishSpouse: true,
  });
  await device.buyPremium();

  await choosePathway(device, 'I am on the 5-year partner route');
  await device.tapButton(/^Eligible on/);

  await expect(getCalculationRow(device, 'Apply from')).toContainText('17 Sep 2029');
  await expect(getCalculationRow(device, 'Days away')).toContainText('No limit');
  await device.openTab('Citizenship');
  await expect(getCalculationRow(device, 'Time living in the UK')).toContainText('3 years');
  await expect(getCalculationRow(device, 'Wait after settlement')).toContainText('None');
  await expect(getCalculationRow(device, 'Wait for days away')).toContainText('270 days');
});

test('a partner’s period starts with their own visa', async ({ device }) => {
  await device.completeOnboarding({
    ...SKILLED_WORKER,
    startDate: '2023-02-01',
    expiryDate: '2028-02-01',
  });
  await choosePathway(device, 'I am paid £50,271 or more');
  await device.buyPremium();

  await addPartner(device, { startDate: '2024-05-01', expiryDate: '2028-02-01' });

  await expect(device.getText('Extend first, then apply 3 Apr 2029 – 29 May 2029')).toBeVisible();
});

test('citizenship waits until its period starts on a day in the UK', async ({ device }) => {
  await device.completeOnboarding(CITIZENSHIP_ROUTE);
  await device.buyPremium();
  await device.openTab('Absences');

  await addTrip(device, '2022-03-01', '2022-03-25');

  await device.openTab('Home');
  await expect(device.getText('Apply from 24 Mar 2027')).toBeVisible();
});
