import { addMonths, isValidDate } from '../dates';

test.each(['2023-02-29', '2024-04-31', '2024-13-01', '10/01/2024', '0224-01-10', ''])(
  'rejects the date "%s"',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

test('accepts a leap day', () => {
  expect(isValidDate('2024-02-29')).toBe(true);
});

test('clamps added months to the end of a shorter month', () => {
  expect(addMonths('2024-08-31', 6)).toBe('2025-02-28');
});
