import { act, screen } from '@testing-library/react-native';

import { buildAbsence, buildApplication } from '../../../../test/builders';
import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';

const renderDashboard = (answers) => renderApp({ records: [buildApplication(answers)] });

test.each([
  { visaExpiry: '2027-04-09', dayCount: 91, expected: 'In date' },
  { visaExpiry: '2027-04-08', dayCount: 90, expected: 'Expires soon' },
  { visaExpiry: '2027-02-07', dayCount: 30, expected: 'Act now' },
])('reads "$expected" with $dayCount days left', async ({ visaExpiry, expected }) => {
  await renderDashboard({ visaExpiry });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('tells a free user that absences are not checked', async () => {
  await renderDashboard();

  expect(screen.getByText('Not checked')).toBeOnTheScreen();
  expect(screen.getByText('This assumes no long absences.')).toBeOnTheScreen();
});

test('names the path on which the days away are over the limit', async () => {
  const trip = buildAbsence({ exitDate: '2025-01-01', returnDate: '2025-07-11' });

  await renderApp({ records: [buildApplication({ visaType: 'spouse_partner' }), trip] });

  expect(screen.getByRole('button', { name: /Days away/ })).toHaveTextContent(
    /190.*of 180.*On a 10-year path.*Over/,
  );
});

test('shows a closing pathway whatever the user picked', async () => {
  await renderDashboard({
    pathwayKey: 'work_standard',
    visaStart: '2022-02-23',
    visaExpiry: '2027-03-09',
  });

  expect(screen.getByText(/^Apply on 26 Jan 2027 only/)).toBeOnTheScreen();
});

test('shows one date after a pathway is chosen', async () => {
  await renderDashboard();
  await pressButton('Find out which is yours');

  await pressControl('radio', /None of these/);
  await pressButton('Save');

  expect(await screen.findByText('Eligible on 10 Jan 2034')).toBeOnTheScreen();
});

test('shows a banner while offline', async () => {
  const { adapters } = await renderDashboard();

  await act(() => adapters.network.setOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
