import { findPeakPoint } from '../../domain/absences/chartSeries';
import { toDate, toDay } from '../../domain/dates';

export const CHART_HEIGHT = 124;
const PLOT_TOP = 17;
const BASELINE_Y = CHART_HEIGHT - 20;
const LABEL_HALF_WIDTH = 18;
const MIN_LABEL_DISTANCE = 42;

/** Converts the result of buildChartSeries to SVG coordinates. */
export function layOutChart(series, width) {
  const { startDay, endDay, maxDays, warningDays, history, forecast } = series;
  const topDayCount = Math.max(maxDays, findPeakPoint([...history, ...forecast]).dayCount);
  const getX = (day) => ((day - startDay) / (endDay - startDay)) * width;
  const getY = (dayCount) => BASELINE_Y - (dayCount / topDayCount) * (BASELINE_Y - PLOT_TOP);
  const getLabelX = (day) =>
    Math.min(Math.max(getX(day), LABEL_HALF_WIDTH), width - LABEL_HALF_WIDTH);
  const formatPoints = (points) =>
    points
      .map(({ day, dayCount }) => `${getX(day).toFixed(1)},${getY(dayCount).toFixed(1)}`)
      .join(' ');

  const [{ day: todayDay, dayCount: todayDayCount }] = forecast;
  const today = { x: getX(todayDay), y: getY(todayDayCount), labelX: getLabelX(todayDay) };
  const yearLabels = listYears(startDay, endDay).map((year) => ({
    year,
    x: getLabelX(toDay(`${year}-01-01`)),
  }));
  const historyPoints = formatPoints(history);
  return {
    limitY: getY(maxDays),
    warningY: getY(warningDays),
    baselineY: BASELINE_Y,
    history: historyPoints,
    forecast: formatPoints(forecast),
    area: `0,${BASELINE_Y} ${historyPoints} ${today.x},${BASELINE_Y}`,
    today,
    yearLabels: removeOverlappingLabels(yearLabels, today.labelX),
  };
}

function listYears(startDay, endDay) {
  const [firstYear, lastYear] = [startDay, endDay].map((day) => Number(toDate(day).slice(0, 4)));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

function removeOverlappingLabels(labels, reservedX) {
  const keptLabels = [];
  for (const label of labels) {
    const occupiedXs = [reservedX, ...keptLabels.map(({ x }) => x)];
    if (occupiedXs.every((x) => Math.abs(label.x - x) >= MIN_LABEL_DISTANCE)) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}
