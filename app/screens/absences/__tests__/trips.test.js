import { screen, waitFor } from '@testing-library/react-native';

import { buildAbsence, buildApplication, buildDependant } from '../../../../test/builders';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function openAbsences({
  application = buildApplication(),
  records = [],
  isPremium = true,
} = {}) {
  const environment = await renderApp({ isPremium, records: [application, ...records] });
  await openTab('Absences');
  return environment;
}

async function startTripToTurkey(exitDate) {
  await pressButton('New trip');
  await pressButton(/^Country:/);
  await fillField('Search countries', 'turkey');
  await pressButton(/Türkiye/);
  await pickDate('Leave the UK', exitDate);
}

function waitForServerTrips(server, expectedTrips) {
  return waitFor(() => expect(server.listRecords('absence')).toMatchObject(expectedTrips));
}

test('offers premium to a free user', async () => {
  await openAbsences({ isPremium: false });

  expect(screen.getByText('Know before you travel')).toBeOnTheScreen();
});

test('saves one trip for each family member who travels', async () => {
  const partner = buildDependant();
  const { server } = await openAbsences({ records: [partner] });
  await startTripToTurkey('2026-05-01');
  await pickDate('Return', '2026-05-10');

  await pressControl('checkbox', 'Amara');
  await pressButton('Save trip');

  const trip = { country: 'Türkiye', exitDate: '2026-05-01', returnDate: '2026-05-10' };
  await waitForServerTrips(server, [
    { ...trip, personId: 'self' },
    { ...trip, personId: partner.id },
  ]);
});

test('counts a trip that is still abroad through today', async () => {
  await openAbsences();
  await startTripToTurkey('2027-01-01');

  await pressControl('switch', 'Still abroad');
  await pressButton('Save trip');

  expect(await screen.findByText('7 of 180 days')).toBeOnTheScreen();
});

test('gives the latest return date before a return is picked', async () => {
  await openAbsences({ records: [buildAbsence()] });

  await pressButton(/^Plan a trip/);

  expect(await screen.findByText(/be back in the UK by 8\sJul\s2027/)).toBeOnTheScreen();
});

test('warns that leaving withdraws a pending extension', async () => {
  const submission = {
    status: 'submitted',
    submissionKind: 'extension',
    submittedDate: '2027-01-04',
  };
  await openAbsences({ application: buildApplication(submission) });

  await pressButton('New trip');

  expect(
    await screen.findByText('Leaving withdraws your application to extend.'),
  ).toBeOnTheScreen();
});

test('updates an edited trip in place', async () => {
  const trip = buildAbsence();
  const { server } = await openAbsences({ records: [trip] });
  await pressButton(/India/);

  await pickDate('Return', '2025-03-20');
  await pressButton('Save trip');

  await waitForServerTrips(server, [{ id: trip.id, returnDate: '2025-03-20' }]);
});

test('names the trip that a new one overlaps', async () => {
  await openAbsences({ records: [buildAbsence()] });

  await startTripToTurkey('2025-03-05');

  expect(await screen.findByText('India, 1 – 10 Mar 2025')).toBeOnTheScreen();
});

test('names the family member whose trip is edited', async () => {
  const partner = buildDependant();
  await openAbsences({ records: [partner, buildAbsence({ personId: partner.id })] });
  await pressControl('tab', 'Amara');

  await pressButton(/India/);

  expect(await screen.findByText('Amara · 8 days away')).toBeOnTheScreen();
});

test('says that a trip with an invalid field is not saved', async () => {
  await openAbsences();
  await pressButton('New trip');

  await pressButton('Save trip');

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
});

describe('after premium lapses', () => {
  const options = { records: [buildAbsence()], isPremium: false };

  test('does not call the total OK', async () => {
    await openAbsences(options);

    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(screen.queryByText('OK')).not.toBeOnTheScreen();
  });

  test('exports the trips', async () => {
    const { adapters } = await openAbsences(options);

    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(String(adapters.share.sharedFiles[0].content)).toContain('"India","01/03/2025"'),
    );
  });

  test('deletes a trip', async () => {
    const { server } = await openAbsences(options);
    await pressButton(/India/);

    await pressButton('Delete trip');
    await pressButton('Delete');

    await waitForServerTrips(server, []);
  });
});
