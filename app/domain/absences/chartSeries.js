import { addMonthsToDay, toDate, toDay } from '../dates';
import { formatCount, formatDate } from '../format';
import { createDayCounter, findLastAbsentDay } from './calendar';
import { describeWindowLength } from './ruleSummaries';
import { getLookbackStartDay, getWindowStartDay } from './windows';
import { getStatusPeriod } from '../route/absenceStatus';

const FORECAST_MONTHS = 12;

/**
 * Returns the daily value of an Evaluation's first total.
 * history ends and forecast starts on today. Both hold only the points where the slope changes.
 */
export function buildChartSeries({ outcome, rule, totals: [total] }, plan) {
  const todayDay = toDay(plan.today);
  const periodStartDay = toDay(getStatusPeriod(outcome, plan).periodStartDate);
  const startDay = Math.min(periodStartDay, todayDay);
  const endDay = addMonthsToDay(Math.max(todayDay, findLastAbsentDay(plan)), FORECAST_MONTHS);
  const countDays = createDayCounter(plan, periodStartDay, endDay);
  const getFirstDay = (day) =>
    total.kind === 'rolling'
      ? getWindowStartDay(day, rule.windowDays)
      : getLookbackStartDay(day, rule.totalYears * 12);

  const points = [];
  for (let day = startDay; day <= endDay; day++) {
    points.push({ day, dayCount: countDays(getFirstDay(day), day) });
  }
  const todayIndex = todayDay - startDay;
  return {
    startDay,
    endDay,
    maxDays: total.maxDays,
    warningDays: (total.maxDays * rule.warnAtPercent) / 100,
    windowLength: describeWindowLength(total.kind, rule),
    history: removeCollinearPoints(points.slice(0, todayIndex + 1)),
    forecast: removeCollinearPoints(points.slice(todayIndex)),
  };
}

function removeCollinearPoints(points) {
  return points.filter(({ dayCount }, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return !previous || !next || dayCount - previous.dayCount !== next.dayCount - dayCount;
  });
}

export function findPeakPoint(points) {
  return points.reduce((peak, point) => (point.dayCount > peak.dayCount ? point : peak));
}

/** Returns the chart's text alternative. */
export function describeChartSeries({ history, forecast, maxDays, windowLength }) {
  const describePoint = ({ day, dayCount }) =>
    `${formatCount(dayCount, 'day')} on ${formatDate(toDate(day))}`;
  const forecastPeak = findPeakPoint(forecast);
  const rise = forecastPeak === forecast[0] ? '' : `${describePoint(forecastPeak)}, then `;
  return [
    `Chart of days away in the ${windowLength} up to each day. The limit is ${maxDays}.`,
    `Today: ${formatCount(forecast[0].dayCount, 'day')}.`,
    `Highest so far: ${describePoint(findPeakPoint(history))}.`,
    `Forecast: ${rise}${describePoint(forecast.at(-1))}.`,
  ].join(' ');
}
