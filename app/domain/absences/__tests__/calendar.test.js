import { buildAbsence } from '../../../../test/builders';
import { createDayCounter } from '../calendar';

const countAllDays = (input) => createDayCounter(input, 0)(0, Infinity);

test('recounts the same absences array when today changes', () => {
  const absences = [buildAbsence({ exitDate: '2027-01-01', returnDate: null })];
  const dayCounts = ['2027-01-08', '2027-01-09'].map((today) => countAllDays({ absences, today }));

  expect(dayCounts).toEqual([7, 8]);
});

test('counts no day of a trip without returnDate that starts after today', () => {
  const absences = [
    buildAbsence({ exitDate: '2027-02-01', returnDate: null }),
    buildAbsence({ exitDate: '2027-06-01', returnDate: '2027-06-04' }),
  ];

  expect(countAllDays({ absences, today: '2027-01-08' })).toBe(2);
});
