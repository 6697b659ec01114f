import { buildDependant } from '../../../../test/builders';
import { toDependant, validatePassportNumber } from '../dependantForm';

test.each(['AB1234', 'AB1234567890', ' ab 123 456 '])(
  'accepts the passport number "%s"',
  (text) => {
    expect(validatePassportNumber(text)).toBeUndefined();
  },
);

test.each(['', 'AB123', 'AB12345678901', 'AB-12345', 'ÄB12345'])(
  'refuses the passport number "%s"',
  (text) => {
    expect(validatePassportNumber(text)).toBe('Enter 6 to 12 letters or numbers.');
  },
);

test('stores a passport number in upper case without spaces', () => {
  expect(toDependant(buildDependant({ passportNumber: ' ab 123 456' })).passportNumber).toBe(
    'AB123456',
  );
});

test('drops the expiry of a status that has none', () => {
  expect(toDependant(buildDependant({ visaType: 'ilr' })).visaExpiry).toBeNull();
});
