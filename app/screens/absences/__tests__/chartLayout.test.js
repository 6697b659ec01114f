import { toDay } from '../../../domain/dates';
import { layOutChart } from '../chartLayout';

function buildSeries(startDate) {
  const [start, today, end] = [startDate, '2027-01-08', '2028-04-20'].map((date) => ({
    day: toDay(date),
    dayCount: 0,
  }));
  return {
    startDay: start.day,
    endDay: end.day,
    maxDays: 180,
    warningDays: 144,
    history: [start, today],
    forecast: [today, end],
  };
}

test.each([
  { startDate: '2022-10-01', fontScale: 1, expectedYears: [2023, 2024, 2025, 2026, 2028] },
  { startDate: '2024-01-10', fontScale: 1, expectedYears: [2024, 2025, 2026, 2028] },
  { startDate: '2017-03-01', fontScale: 1, expectedYears: [2019, 2021, 2023, 2025] },
  { startDate: '2022-10-01', fontScale: 2, expectedYears: [2023, 2025] },
])(
  'labels evenly spaced years from $startDate at fontScale $fontScale',
  ({ startDate, fontScale, expectedYears }) => {
    const { yearLabels } = layOutChart(buildSeries(startDate), 326, fontScale);

    expect(yearLabels.map(({ year }) => year)).toEqual(expectedYears);
  },
);
