import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { FIXTURE_TRIPS, readTripFixture } from '../../../../test/trip-fixtures';

let server;
let adapters;

beforeEach(async () => {
  ({ server, adapters } = await renderApp({ isPremium: true, records: [buildApplication()] }));
  await openTab('Absences');
  await pressButton('Import trips');
});

async function chooseFile(fileName, content = readTripFixture(fileName)) {
  adapters.pickers.selectFiles({ fileName, content });
  await pressButton('Choose a file');
}

test('saves only the ticked rows of a workbook', async () => {
  await chooseFile('several-sheets.xlsx');

  await pressControl('checkbox', /Türkiye/);
  await pressButton('Add 1 trip');

  await waitFor(() => expect(server.listRecords('absence')).toMatchObject([FIXTURE_TRIPS[0]]));
});

test('adds a bad row after it is fixed', async () => {
  await fillField('Or paste your trips', '20 Jun 2025 to 14 Jun 2025, France');
  await pressButton('Preview trips');

  await pressButton(/Row 1: France.*Return is before departure/);
  await pickDate('Return', '2025-07-14');
  await pressButton('Update row');
  await pressButton('Add 1 trip');

  expect(await screen.findByText('23 of 180 days')).toBeOnTheScreen();
});

test('reads ambiguous dates month first on request', async () => {
  await chooseFile('trips.csv', '03/04/2025,03/09/2025');

  await pressControl('tab', '4 March');

  expect(await screen.findByText('4 – 9 Mar 2025')).toBeOnTheScreen();
});

test('names the limit for an oversized file', async () => {
  await chooseFile('trips.csv', 'x'.repeat(3_000_000));

  expect(await screen.findByText(/The limit is 2 MB/)).toBeOnTheScreen();
});

test('shows progress, and no preview after Cancel', async () => {
  const { promise, resolve: finishRead } = Promise.withResolvers();
  jest.spyOn(adapters.files, 'readBytes').mockReturnValue(promise);
  await chooseFile('several-sheets.xlsx');
  await screen.findByRole('progressbar', { name: 'Opening your trips' });

  await pressButton('Cancel');
  finishRead(readTripFixture('several-sheets.xlsx'));

  expect(await screen.findByRole('button', { name: 'Preview trips' })).toBeOnTheScreen();
});
