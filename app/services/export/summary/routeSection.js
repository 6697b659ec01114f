import {
  formatOptionalDate,
  renderDetail,
  renderFacts,
  renderNotices,
  renderSection,
  renderTable,
} from './elements';
import {
  describeApplicationStatus,
  listStatusNotices,
  SUBMISSION_KIND_LABELS,
} from '../../../domain/explanation/applicationStatus';
import {
  describeApplicationWindow,
  describeCondition,
  describeReadiness,
  describeRoute,
} from '../../../domain/explanation/summaries';
import { formatCount, formatDate, formatDateRange } from '../../../domain/format';
import { listVisaHistory } from '../../../domain/route/visaHistory';
import { getVisaName } from '../../../domain/route/visas';
import { html } from '../html';

const VISA_COLUMNS = [
  { title: 'Visa', width: '24%' },
  { title: 'Start', width: '14%' },
  { title: 'Expiry', width: '14%' },
  { title: 'First entry', width: '14%' },
  { title: 'Notes' },
];

export function renderRouteSection({ plan, roadmap, documents }) {
  const { application, currentVisa, settlement, citizenship } = plan;
  const facts = renderFacts([
    ['Route', html`<b>${describeRoute(plan)}</b>`],
    ['Current visa expires', formatOptionalDate(currentVisa.expiryDate)],
    ['Application status', describeApplicationStatus(application)],
    ['Applied for', SUBMISSION_KIND_LABELS[application.submissionKind]],
    ['Eligible for settlement', settlement && renderStageDates(settlement)],
    ['Eligible for citizenship', citizenship && renderStageDates(citizenship)],
    ['Requirements', `${describeReadiness(roadmap.readiness)} (${roadmap.readiness.percent}%)`],
    ['Evidence', formatCount(documents.length, 'file')],
  ]);
  const history = renderTable(VISA_COLUMNS, listVisaHistory(plan).map(listVisaCells).reverse());
  return renderSection('Route and visa history', [
    facts,
    renderNotices(listStatusNotices(plan)),
    html`<h3>Visas</h3>`,
    history,
  ]);
}

function renderStageDates({ outcomes }) {
  return outcomes.map(
    (outcome) =>
      html`<div>
        <b>${formatDate(outcome.eligibilityDate)}</b>
        ${outcomes.length > 1 && describeCondition(outcome).toLowerCase()}
        ${renderDetail(describeApplicationWindow(outcome))}
      </div>`,
  );
}

function listVisaCells({ visa, isCurrent, isCounted, replacedDate, gap }) {
  const notes = [
    isCurrent && 'Current.',
    isCounted === false && 'Not counted towards settlement.',
    replacedDate && `Replaced on ${formatDate(replacedDate)}.`,
    gap && `Gap before the next visa: ${formatDateRange(gap.startDate, gap.endDate)}.`,
    gap && visa.appliedBeforeExpiry && 'Applied before the expiry.',
  ];
  return [
    getVisaName(visa.visaType),
    formatDate(visa.startDate),
    formatOptionalDate(visa.expiryDate),
    formatOptionalDate(visa.firstEntryDate),
    notes.filter(Boolean).join(' '),
  ];
}
