import { addMonths, compareDates, getEarliestDate, getLatestDate } from '../dates';
import {
  calculateLongestAbsence,
  getContinuousReturnDate,
  isAbsentAfter,
} from './continuousAbsence';
import { evaluateAbsences, getAbsenceStatus } from './evaluateAbsences';
import { findLatestReturnDate, findNextExitDate } from './findLatestReturnDate';
import { replaceAbsences } from './replaceAbsences';
import { evaluateRules, getStatusPeriod, summarizeEvaluations } from '../route/absenceStatus';

const OPEN_PERIOD_MONTHS = 24;

/**
 * @typedef {object} LatestReturn
 * @property {string} date
 * @property {'limit' | 'next_trip' | 'period_end'} cause
 *
 * @typedef {object} TripCheck An Evaluation that includes the trip, and:
 * @property {boolean} isAlreadyOver The limit is exceeded without the trip.
 * @property {boolean} isBeforePeriod The trip ends before the rule's period, but a longer one may not.
 * @property {LatestReturn | null} latestReturn
 */

/**
 * Calculates what a new or edited trip does to a person's limits and dates.
 *
 * @param {object} plan Its absence with trip.id, if any, is replaced.
 * @param {{ id?: string, exitDate: string, returnDate: string | null }} trip
 * @param {{ isSponsorTravelling?: boolean }} [options] Whether the main applicant is on the trip too.
 * @returns bindingCheck is the TripCheck with the earliest latestReturn, or null.
 */
export function assessTrip(plan, trip, { isSponsorTravelling = false } = {}) {
  const planWithoutTrip = trip.id ? removeTrip(plan, trip) : plan;
  const planWithTrip = addTrip(planWithoutTrip, trip, isSponsorTravelling);
  const allChecks = evaluateRules(planWithoutTrip)
    .filter(({ totals }) => totals.length > 0)
    .map((evaluation) => checkTrip(evaluation, { trip, planWithoutTrip, planWithTrip }))
    .filter(Boolean);
  const checks = allChecks.filter((check) => !check.isBeforePeriod);
  return {
    trip,
    checks,
    bindingCheck: checks.length > 0 ? findBindingCheck(allChecks) : null,
    status: summarizeEvaluations(checks).status,
    planWithoutTrip,
    planWithTrip,
  };
}

function findBindingCheck(checks) {
  const [bindingCheck = null] = checks
    .filter((check) => check.latestReturn)
    .sort((left, right) => compareDates(left.latestReturn.date, right.latestReturn.date));
  return bindingCheck;
}

function removeTrip(plan, trip) {
  const otherAbsences = plan.absences.filter(({ id }) => id !== trip.id);
  return replaceAbsences(plan, otherAbsences);
}

/** A partner's date is never before the sponsor's, which a joint trip can move too. */
function addTrip(plan, trip, isSponsorTravelling) {
  const isJointTrip = isSponsorTravelling && plan.sponsorPlan;
  const sponsorPlan = isJointTrip ? addTrip(plan.sponsorPlan, trip) : plan.sponsorPlan;
  return replaceAbsences({ ...plan, sponsorPlan }, [...plan.absences, trip]);
}

/** @returns {TripCheck | null} Null if the rule does not apply to the trip. */
function checkTrip(evaluation, { trip, planWithoutTrip: plan, planWithTrip }) {
  if (evaluation.purpose === 'ilr') return checkContinuousAbsence(evaluation, plan, trip);

  const { absences, today } = plan;
  const period = getPlannerPeriod(evaluation, plan, trip);
  if (trip.exitDate >= period.periodEndDate) return null;

  const input = { ...period, rule: evaluation.rule, absences, today };
  const date = findLatestReturnDate({ ...input, exitDate: trip.exitDate });
  const cause = date === period.periodEndDate ? 'period_end' : getReturnCause(date, plan, trip);
  return {
    ...evaluation,
    ...evaluateAbsences({ ...input, absences: planWithTrip.absences }),
    isAlreadyOver: date === null,
    isBeforePeriod: (trip.returnDate ?? today) < period.periodStartDate,
    latestReturn: date && { date, cause },
  };
}

function getPlannerPeriod({ purpose, outcome }, plan, { exitDate, returnDate }) {
  const statusPeriod = getStatusPeriod(outcome, plan);
  if (purpose === 'citizenship') return statusPeriod;

  const { restartDate, period } = outcome;
  return {
    periodStartDate: restartDate && restartDate <= exitDate ? restartDate : period.startDate,
    periodEndDate: getLatestDate(
      statusPeriod.periodEndDate,
      addMonths(exitDate, OPEN_PERIOD_MONTHS),
      returnDate,
    ),
  };
}

function checkContinuousAbsence(evaluation, plan, trip) {
  if (!isAbsentAfter(trip, plan.currentVisa.startDate)) return null;

  const { rule } = evaluation;
  const totals = [calculateLongestAbsence([trip], rule, plan.today)];
  const date = getEarliestDate(
    getContinuousReturnDate(trip.exitDate, rule),
    findNextExitDate(plan.absences, trip.exitDate),
  );
  return {
    ...evaluation,
    totals,
    status: getAbsenceStatus(totals, rule),
    isAlreadyOver: false,
    isBeforePeriod: false,
    latestReturn: { date, cause: getReturnCause(date, plan, trip) },
  };
}

function getReturnCause(date, { absences }, { exitDate }) {
  return date === findNextExitDate(absences, exitDate) ? 'next_trip' : 'limit';
}
