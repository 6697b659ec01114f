import {
  formatOptionalDate,
  renderDetail,
  renderNotices,
  renderPersonName,
  renderSection,
  renderStatus,
  renderTable,
  renderUserText,
} from './elements';
import { countAbsentDays } from '../../../domain/absences/calendar';
import { getAbsenceStatus } from '../../../domain/absences/evaluateAbsences';
import { listRuleNotices } from '../../../domain/absences/ruleNotices';
import {
  describeUsage,
  describeWindow,
  getRuleTitle,
} from '../../../domain/absences/ruleSummaries';
import { PERMITTED_REASON_LABELS, sortTrips } from '../../../domain/absences/trips';
import { formatCount, formatDate } from '../../../domain/format';
import { evaluateRules } from '../../../domain/route/absenceStatus';
import { html } from '../html';

const STATUSES = {
  ok: { label: 'Within the limit', tone: 'primary' },
  warning: { label: 'Near the limit', tone: 'warning' },
  over: { label: 'Over the limit', tone: 'danger' },
};
const LIMIT_COLUMNS = [
  { title: 'Limit for', width: '20%' },
  { title: 'Period, with any planned trips' },
  { title: 'Status', width: '17%' },
  { title: 'Days', width: '13%', isNumeric: true },
];
const TRIP_COLUMNS = [
  { title: 'No.', width: '7%' },
  { title: 'Left the UK', width: '14%' },
  { title: 'Returned', width: '14%' },
  { title: 'Country', width: '22%' },
  { title: 'Reason' },
  { title: 'Days', width: '7%', isNumeric: true },
];

export function renderAbsencesSection({ plan, dependantPlans }) {
  return renderSection('Absences from the UK', [
    [plan, ...dependantPlans].map(renderPersonAbsences),
    renderDetail(
      'Only whole days abroad count. The days of departure and return count as days in the UK.',
    ),
  ]);
}

function renderPersonAbsences(plan) {
  const evaluations = evaluateRules(plan);
  const limitRows = evaluations.flatMap(listLimitRows);
  return [
    html`<h3>${renderPersonName(plan)}</h3>`,
    limitRows.length > 0 && renderTable(LIMIT_COLUMNS, limitRows),
    evaluations.map((evaluation) => renderNotices(listRuleNotices(evaluation, plan))),
    renderTrips(plan),
  ];
}

function listLimitRows(evaluation) {
  const { rule, totals } = evaluation;
  return totals.map((total) => [
    getRuleTitle(evaluation),
    describeWindow(total, rule),
    renderStatus(STATUSES[getAbsenceStatus([total], rule)]),
    html`<b>${describeUsage(total)}</b>`,
  ]);
}

function renderTrips({ absences, today }) {
  // The wait before first entry has no id. listRuleNotices reports it.
  const trips = sortTrips(absences.filter(({ id }) => id));
  if (trips.length === 0) return html`<p>No trips logged.</p>`;

  const isPlanned = (trip) => trip.exitDate > today;
  const rows = trips.map((trip, index) => [
    index + 1,
    [formatDate(trip.exitDate), renderDetail(isPlanned(trip) && 'Planned')],
    [
      formatOptionalDate(trip.returnDate) ?? 'Still abroad',
      renderDetail(trip.returnDate > today && 'Planned'),
    ],
    renderUserText(trip.country),
    [renderUserText(trip.reason), renderDetail(describePermittedReason(trip))],
    countAbsentDays(trip, today),
  ]);
  const plannedTrips = trips.filter(isPlanned);
  return html`${renderTable(TRIP_COLUMNS, rows)}
    <div class="numeric">
      <b>Total: ${describeTotal(trips, today)}</b>
      ${renderDetail(plannedTrips.length > 0 && `Of which planned: ${describeTotal(plannedTrips, today)}`)}
    </div>`;
}

function describePermittedReason({ permittedReason }) {
  if (!permittedReason) return null;
  return `Claimed as permitted: ${PERMITTED_REASON_LABELS[permittedReason] ?? permittedReason}`;
}

function describeTotal(trips, today) {
  const dayCount = trips.reduce((sum, trip) => sum + countAbsentDays(trip, today), 0);
  return `${formatCount(dayCount, 'day')} in ${formatCount(trips.length, 'trip')}`;
}
