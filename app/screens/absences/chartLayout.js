import { findPeakPoint } from '../../domain/absences/chartSeries';
import { toDate, toDay } from '../../domain/dates';

const PLOT_HEIGHT = 87;
// SVG text ignores the system's text size, so these are multiplied by fontScale.
const FONT_SIZE = 12;
const LABEL_ROW_HEIGHT = 19;
const LABEL_WIDTH = 38;

export function getChartHeight(fontScale) {
  return PLOT_HEIGHT + 2 * LABEL_ROW_HEIGHT * fontScale;
}

/** Converts the result of buildChartSeries to SVG coordinates. */
export function layOutChart(series, width, fontScale = 1) {
  const { startDay, endDay, maxDays, warningDays, history, forecast } = series;
  const topDayCount = Math.max(maxDays, findPeakPoint([...history, ...forecast]).dayCount);
  const baselineY = LABEL_ROW_HEIGHT * fontScale + PLOT_HEIGHT;
  const getX = (day) => ((day - startDay) / (endDay - startDay)) * width;
  const getY = (dayCount) => baselineY - (dayCount / topDayCount) * PLOT_HEIGHT;
  const formatPoints = (points) =>
    points
      .map(({ day, dayCount }) => `${getX(day).toFixed(1)},${getY(dayCount).toFixed(1)}`)
      .join(' ');

  const today = { x: getX(forecast[0].day), y: getY(forecast[0].dayCount) };
  const historyPoints = formatPoints(history);
  const yearTicks = listYears(startDay, endDay).map((year) => ({
    year,
    x: getX(toDay(`${year}-01-01`)),
  }));
  return {
    fontSize: FONT_SIZE * fontScale,
    limitY: getY(maxDays),
    warningY: getY(warningDays),
    baselineY,
    history: historyPoints,
    forecast: formatPoints(forecast),
    area: `0,${baselineY} ${historyPoints} ${today.x},${baselineY}`,
    today,
    ...layOutAxisLabels({ yearTicks, todayX: today.x, width, labelWidth: LABEL_WIDTH * fontScale }),
  };
}

function listYears(startDay, endDay) {
  const [firstYear, lastYear] = [startDay, endDay].map((day) => Number(toDate(day).slice(0, 4)));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** Labels years at the smallest regular interval that fits. "Today" replaces any that it covers. */
function layOutAxisLabels({ yearTicks, todayX, width, labelWidth }) {
  const margin = labelWidth / 2;
  const clampX = (x) => Math.min(Math.max(x, margin), width - margin);
  const yearInterval = Math.ceil(labelWidth / (yearTicks[1].x - yearTicks[0].x));
  const candidates = yearTicks
    .filter(({ x }) => x > -margin)
    .filter((_, index) => index % yearInterval === 0)
    .map(({ year, x }) => ({ year, x: clampX(x) }));

  const todayLabelX = clampX(todayX);
  const yearLabels = candidates.filter(({ x }, index) => {
    const nextX = candidates[index + 1]?.x ?? Infinity;
    return nextX - x >= labelWidth && Math.abs(x - todayLabelX) >= labelWidth;
  });
  return { todayLabelX, yearLabels };
}
