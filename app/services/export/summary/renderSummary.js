import { renderAbsencesSection } from './absencesSection';
import { renderDependantsSection } from './dependantsSection';
import { renderDetail, renderSection, renderUserText } from './elements';
import { renderEligibilitySection } from './eligibilitySection';
import { renderMissingSection, renderRequirementsSection } from './requirementSections';
import { renderRouteSection } from './routeSection';
import { STYLESHEET } from './stylesheet';
import { formatDate } from '../../../domain/format';
import { html, renderDocument } from '../html';

const SECTION_RENDERERS = [
  renderHeader,
  renderRouteSection,
  renderEligibilitySection,
  renderRequirementsSection,
  renderMissingSection,
  renderDependantsSection,
  renderAbsencesSection,
  renderDisclaimer,
];

/**
 * Returns the HTML of the document summary that a user sends to a solicitor.
 *
 * @param {object} summary
 * @param {string} summary.email
 * @param {object} summary.plan The main applicant's result of planRoute.
 * @param {object[]} summary.dependantPlans Only those of the dependants in the application.
 * @param {object[]} summary.dependants All of them, to name the owner of each requirement.
 * @param {object} summary.roadmap The result of trackProgress.
 * @param {import('../../../domain/evidence/documents').Document[]} summary.documents
 */
export function renderSummary(summary) {
  const body = html`${SECTION_RENDERERS.map((renderPart) => renderPart(summary))}`;
  return renderDocument({ title: 'Document summary', stylesheet: STYLESHEET, body });
}

function renderHeader({ email, plan }) {
  return html`<header>
    <b class="primary">Stayward</b>
    <h1>Document summary</h1>
    <div>Prepared on ${formatDate(plan.today)} by ${renderUserText(email)}</div>
    ${renderDetail('Based on the applicant’s own entries. “You” means the main applicant.')}
  </header>`;
}

function renderDisclaimer() {
  const text = html`<p>
    Stayward is a planning tool. This summary is not legal advice, and does not replace the
    Immigration Rules or the guidance on GOV.UK. Its dates are calculated from what the applicant
    entered. Nobody has checked those entries or the files, which are listed by name and not
    enclosed.
  </p>`;
  return html`<div class="unbroken">${renderSection('Disclaimer', text)}</div>`;
}
