import * as fc from 'fast-check';

import content from '../../../test/fixtures/content.json';
import {
  calculateEligibilityByDay,
  evaluateAbsencesByDay,
  filterIneligibleDates,
  findLatestReturnDateByDay,
  isReturnDateAllowed,
  shiftDays,
} from '../../../test/reference-calculations';
import { evaluateAbsences } from '../absences/evaluateAbsences';
import { findLatestReturnDate } from '../absences/findLatestReturnDate';
import { calculateEligibility } from '../eligibility/calculateEligibility';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 200 };

const generateInteger = (min, max) => fc.integer({ min, max });

/** A gap of 0 gives back-to-back trips, and a length of 0 a same-day trip. */
const tripSpan = fc.record({
  gapDayCount: fc.oneof(generateInteger(0, 1), generateInteger(0, 400), generateInteger(170, 300)),
  lengthDayCount: fc.oneof(
    generateInteger(0, 2),
    generateInteger(0, 40),
    generateInteger(88, 93),
    generateInteger(0, 185),
  ),
});

const history = fc
  .record({
    rule: fc.constantFrom(
      ...[
        'uk_settlement',
        'uk_settlement',
        'uk_citizenship',
        'uk_citizenship_spouse',
        'uk_no_limit',
      ].map((ruleId) => content.absenceRules.find(({ id }) => id === ruleId)),
    ),
    periodStartDate: fc.oneof(
      generateInteger(0, 2200).map((offset) => shiftDays('2019-01-01', offset)),
      fc.constantFrom('2020-02-29', '2023-02-28', '2023-03-01', '2024-02-29', '2024-03-01'),
    ),
    spans: fc.array(tripSpan, { maxLength: 10 }),
    firstTripOffset: generateInteger(-100, 100),
    firstEntryOffset: fc.option(generateInteger(0, 200), { freq: 2 }),
    todayOffset: generateInteger(0, 2600),
    periodDayCount: generateInteger(400, 2200),
    isStillAbroad: fc.boolean(),
  })
  .map(buildHistory);

function buildHistory({ rule, periodStartDate, spans, ...options }) {
  const getDate = (offset) => shiftDays(periodStartDate, offset);
  let offset = options.firstTripOffset;
  const absences = spans.map(({ gapDayCount, lengthDayCount }) => {
    offset += gapDayCount + lengthDayCount;
    return { exitDate: getDate(offset - lengthDayCount), returnDate: getDate(offset) };
  });
  const hasOpenTrip = options.isStillAbroad && absences.length > 0;
  if (hasOpenTrip) absences.at(-1).returnDate = null;
  return {
    rule,
    absences: absences.reverse(),
    periodStartDate,
    periodEndDate: getDate(options.periodDayCount),
    firstEntryDate: options.firstEntryOffset === null ? null : getDate(options.firstEntryOffset),
    today: getDate(hasOpenTrip ? offset : options.todayOffset),
  };
}

const eligibilityInput = fc
  .tuple(history, fc.constantFrom(60, 120), fc.option(generateInteger(0, 2600), { freq: 2 }))
  .map(([input, settlementMonths, notBeforeOffset]) => ({
    ...input,
    qualifyingMonths: input.rule.totalYears ? input.rule.totalYears * 12 : settlementMonths,
    earlyApplicationDays: input.rule.totalYears ? 0 : 28,
    notBeforeDate:
      notBeforeOffset === null ? null : shiftDays(input.periodStartDate, notBeforeOffset),
  }));

const plannerInput = fc
  .tuple(history, generateInteger(0, 2200))
  .map(([input, offset]) => ({ ...input, exitDate: shiftDays(input.periodEndDate, -offset) }))
  .filter(({ exitDate, periodStartDate }) => exitDate >= periodStartDate);

function checkProperty(arbitrary, assertProperty, options) {
  fc.assert(fc.property(arbitrary, assertProperty), { ...RUN_OPTIONS, ...options });
}

test('evaluateAbsences agrees with a day-by-day count', () => {
  checkProperty(history, (input) => {
    expect(evaluateAbsences(input)).toMatchObject(evaluateAbsencesByDay(input));
  });
});

test('calculateEligibility agrees with a day-by-day count', () => {
  checkProperty(eligibilityInput, (input) => {
    expect(calculateEligibility(input)).toMatchObject(calculateEligibilityByDay(input));
  });
});

test('ineligibleRanges agree with a day-by-day count', () => {
  const assertAgreement = (input) => {
    const { eligibilityDate, ineligibleRanges } = calculateEligibility(input);
    const dates = Array.from({ length: 2000 }, (_, offset) => shiftDays(eligibilityDate, offset));
    const isInRange = (date) =>
      ineligibleRanges.some(({ startDate, endDate }) => date >= startDate && date <= endDate);

    expect(dates.filter(isInRange)).toEqual(filterIneligibleDates(input, dates));
  };
  const citizenshipInput = eligibilityInput.filter(({ rule }) => rule.totalYears);
  checkProperty(citizenshipInput, assertAgreement, { numRuns: 40 });
});

test('findLatestReturnDate is allowed by a day-by-day count, and the next day is not', () => {
  checkProperty(plannerInput, (input) => {
    const returnDate = findLatestReturnDate(input);
    const checkedDate = returnDate ?? input.exitDate;

    expect(isReturnDateAllowed(input, checkedDate)).toBe(returnDate !== null);
    expect(isReturnDateAllowed(input, shiftDays(checkedDate, 1))).toBe(false);
  });
});

test('findLatestReturnDate agrees with a linear search', () => {
  const assertAgreement = (input) => {
    expect(findLatestReturnDate(input)).toBe(findLatestReturnDateByDay(input));
  };
  checkProperty(plannerInput, assertAgreement, { numRuns: 15 });
});
