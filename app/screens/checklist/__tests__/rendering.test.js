import { screen, waitFor } from '@testing-library/react-native';

import { buildAbsence, buildApplication } from '../../../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { TripSummaryRow } from '../../absences/TripSummaryRow';
import { EvidenceButton } from '../EvidenceButton';

// Each mock renders exactly when its requirement row or trip row does.
jest.mock('../EvidenceButton', () => ({ EvidenceButton: jest.fn() }));
jest.mock('../../absences/TripSummaryRow', () => ({ TripSummaryRow: jest.fn() }));

test('a tick among 5,000 records renders only its own row', async () => {
  const trips = Array.from({ length: 5000 }, () => buildAbsence());
  const { server } = await renderApp({ isPremium: true, records: [buildApplication(), ...trips] });
  await openTab('Absences');
  await openTab('Home');
  await pressButton(/^Next: Save your visa records/);
  expect(TripSummaryRow).toHaveBeenCalled();
  EvidenceButton.mockClear();
  TripSummaryRow.mockClear();
  server.requests.length = 0;

  await pressControl('checkbox', 'Current passport');
  await waitFor(() => expect(server.requests.map(({ line }) => line)).toContain('GET /sync'));

  const renderedLabels = EvidenceButton.mock.calls.map(([props]) => props.requirementLabel);
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(new Set(renderedLabels)).toEqual(new Set(['Current passport']));
  expect(TripSummaryRow).not.toHaveBeenCalled();
});
