import cases from '../../../test/fixtures/calculations.json';
import { evaluateAbsences } from '../absences/evaluateAbsences';
import { findLatestReturnDate } from '../absences/findLatestReturnDate';
import { calculateEligibility } from '../eligibility/calculateEligibility';

const listCases = (functionName) => cases.filter((testCase) => testCase.function === functionName);

test.each(listCases('evaluateAbsences'))('evaluateAbsences: $name', ({ input, expected }) => {
  expect(evaluateAbsences(input)).toMatchObject(expected);
});

test.each(listCases('calculateEligibility'))(
  'calculateEligibility: $name',
  ({ input, expected }) => {
    expect(calculateEligibility(input)).toMatchObject(expected);
  },
);

test.each(listCases('findLatestReturnDate'))(
  'findLatestReturnDate: $name',
  ({ input, expected }) => {
    expect(findLatestReturnDate(input)).toBe(expected);
  },
);
