import { screen } from '@testing-library/react-native';

import { buildApplication, buildVisa } from '../../../../test/builders';
import {
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function renderVisaHistory({ visas = [], ...answers } = {}) {
  await renderApp({ records: [buildApplication(answers), ...visas] });
  await openTab('More');
  await pressButton(/^Visa history/);
}

test('answering Yes at a gap makes the earlier visa count', async () => {
  await renderVisaHistory({
    visas: [buildVisa({ startDate: '2023-01-10', expiryDate: '2023-12-01' })],
  });

  await pressControl('radio', /^Yes/);

  expect(screen.getAllByText('Counts for settlement')).toHaveLength(2);
});

test('refuses an earlier visa that starts after the current one', async () => {
  await renderVisaHistory();
  await pressButton('Add an earlier visa');

  await pickDate('Start date', '2025-01-01');
  await pressButton('Save');

  expect(await screen.findByText(/^An earlier visa must start before/)).toBeOnTheScreen();
});

test('lists a stored visa that the plan ignores', async () => {
  await renderVisaHistory({
    visas: [buildVisa({ startDate: '2025-01-01', expiryDate: '2026-01-01' })],
  });

  expect(screen.getByText(/^Not used/)).toBeOnTheScreen();
});

test('records citizenship after ILR', async () => {
  await renderVisaHistory({ visaType: 'ilr' });
  await pressButton('Record a new visa or status');

  await pickDate('Date granted', '2026-12-01');
  await pressButton('Save');

  expect(await screen.findByText('Granted 1 Dec 2026')).toBeOnTheScreen();
});
