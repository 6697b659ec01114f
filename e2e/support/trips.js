/** Actions that start on the Absences tab of a Device. */

export async function addTrip(device, exitDate, returnDate, country = 'India') {
  await device.tapButton('New trip');
  await device.tapButton(/^Country:/);
  await device.fillField('Search countries', country);
  await device.tapButton(country);
  await device.pickDate('Leave the UK', exitDate);
  await device.pickDate('Return', returnDate);
  await device.tapButton('Save trip');
}

export async function importTripFile(device, path) {
  await device.tapButton('Import trips');
  await device.pickFiles('Choose a file', path);
}
