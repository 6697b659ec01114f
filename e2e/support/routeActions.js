/** What a user does to their route and family. Each function takes a Device. */

async function selectOption(device, label, title) {
  await device.page.getByRole('button', { name: `${label}:` }).click();
  await device.chooseOption(title);
}

/** Starts and ends on Home. */
export async function choosePathway(device, title) {
  await device.tapButton('Find out which is yours');
  await device.chooseOption(title);
  await device.tapButton('Save');
}

/** Starts and ends on Visa history. */
export async function addEarlierVisa(device, { visa, startDate, expiryDate }) {
  await device.tapButton('Add an earlier visa');
  await selectOption(device, 'Visa type', visa);
  await device.pickDate('Start date', startDate);
  await device.pickDate('Expiry date', expiryDate);
  await device.tapButton('Save');
}

/** Starts on any tab. */
export async function recordSettlement(device, grantDate) {
  await device.openTab('More');
  await device.tapButton(/^Visa history/);
  await device.tapButton('Record a new visa or status');
  await device.chooseOption('Settlement (ILR)');
  await device.pickDate('Date granted', grantDate);
  await device.tapButton('Save');
  await device.getText('What were you granted?').waitFor({ state: 'hidden' });
}

/** Starts on any tab and ends on Family. */
export async function addPartner(device, { startDate, expiryDate }) {
  await device.openTab('More');
  await device.tapButton(/^Family/);
  await device.tapButton('Add a family member');
  await device.fillField('Name', 'Amara Okafor');
  await selectOption(device, 'Relationship', 'Partner');
  await device.pickDate('Date of birth', '1990-05-04');
  await device.fillField('Passport number', 'AB1234821');
  await device.pickDate('Passport expiry', '2032-06-02');
  await device.pickDate('Visa start', startDate);
  await device.pickDate('Visa expiry', expiryDate);
  await device.tapButton('Save');
}
