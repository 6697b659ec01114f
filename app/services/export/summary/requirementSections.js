import { renderDetail, renderSection, renderStatus, renderTable, renderUserText } from './elements';
import { groupBy } from '../../../domain/collections';
import { findPersonName } from '../../../domain/evidence/documents';
import { describeReadiness, UNDATED_STEP_TIMING } from '../../../domain/explanation/summaries';
import { formatDate } from '../../../domain/format';
import { html } from '../html';

const DONE = { label: 'Done', tone: 'primary' };
const NOT_DONE = { label: 'Not done', tone: 'warning' };
const REQUIREMENT_COLUMNS = [
  { title: 'Requirement and notes' },
  { title: 'Status', width: '12%' },
  { title: 'Files', width: '36%' },
];
const MISSING_COLUMNS = [
  { title: 'Step', width: '22%' },
  { title: 'Not done' },
  { title: 'Done, but no file attached', width: '28%' },
];

export function renderRequirementsSection({ roadmap, dependants, documents }) {
  const steps = [...roadmap.steps, ...roadmap.retiredSteps];
  const documentsByRequirement = groupBy(documents, ({ requirement }) => requirement);
  const unassignedDocuments = documentsByRequirement.get(null);

  function renderStep(step) {
    const timing = roadmap.retiredSteps.includes(step)
      ? 'No longer part of the route'
      : describeDueDate(step);
    const rows = step.requirements.map((requirement) => [
      [renderTitle(requirement, dependants), renderDetail(renderUserText(requirement.notes))],
      renderStatus(requirement.done ? DONE : NOT_DONE),
      documentsByRequirement.get(requirement)?.map(renderFileName) ?? renderDetail('None'),
    ]);
    return html`<h3>
        ${renderUserText(step.title)} (${describeReadiness(step.readiness)}) ${renderDetail(timing)}
      </h3>
      ${renderTable(REQUIREMENT_COLUMNS, rows)}`;
  }

  return renderSection('Requirements and evidence', [
    steps.map(renderStep),
    unassignedDocuments && [html`<h3>Other files</h3>`, unassignedDocuments.map(renderFileName)],
  ]);
}

export function renderMissingSection({ roadmap, dependants, documents }) {
  const evidencedIds = new Set(documents.map(({ attachment }) => attachment.requirementId));
  const rows = roadmap.steps.flatMap(({ title, requirements }) => {
    const groups = [
      requirements.filter(({ done }) => !done),
      requirements.filter(({ id, done }) => done && !evidencedIds.has(id)),
    ];
    if (groups.flat().length === 0) return [];
    return [[renderUserText(title), ...groups.map((group) => renderTitleList(group, dependants))]];
  });
  const content =
    rows.length > 0
      ? renderTable(MISSING_COLUMNS, rows)
      : html`<p>Nothing. Every requirement is done and has a file.</p>`;
  return renderSection('What is missing', content);
}

function describeDueDate({ dueDate, isEstimate, isUndated }) {
  if (isUndated) return UNDATED_STEP_TIMING;
  return `Due ${isEstimate ? 'around ' : ''}${formatDate(dueDate)}`;
}

function renderTitle(requirement, dependants) {
  const personName = findPersonName(requirement, dependants);
  return [renderUserText(requirement.title), personName && [' for ', renderUserText(personName)]];
}

/** Returns one paragraph of titles for each person. */
function renderTitleList(requirements, dependants) {
  return [...groupBy(requirements, ({ personId }) => personId).values()].map((group) => {
    const personName = findPersonName(group[0], dependants);
    const titles = group.map(({ title }, index) => [index > 0 && '; ', renderUserText(title)]);
    return html`<div>
      ${personName && html`<b>For ${renderUserText(personName)}:</b>`} ${titles}
    </div>`;
  });
}

function renderFileName({ attachment }) {
  return html`<div class="file">${renderUserText(attachment.fileName)}</div>`;
}
