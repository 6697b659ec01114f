import {
  formatOptionalDate,
  renderFacts,
  renderNotices,
  renderPersonName,
  renderSection,
} from './elements';
import { listDependantNotices } from '../../../domain/family/dependantNotices';
import { maskPassportNumber, RELATIONSHIP_LABELS } from '../../../domain/family/dependants';
import { formatDate } from '../../../domain/format';
import { getVisaName } from '../../../domain/route/visas';
import { html } from '../html';

export function renderDependantsSection({ dependantPlans }) {
  if (dependantPlans.length === 0) return null;
  return renderSection('Dependants in this application', dependantPlans.map(renderDependant));
}

function renderDependant(plan) {
  const { dependant } = plan;
  const facts = renderFacts([
    ['Relationship', RELATIONSHIP_LABELS[dependant.relationship]],
    ['Date of birth', formatDate(dependant.dob)],
    // The PDF is not encrypted, and is usually sent by e-mail.
    ['Passport number', maskPassportNumber(dependant.passportNumber)],
    ['Passport expires', formatDate(dependant.passportExpiry)],
    ['Status', getVisaName(dependant.visaType)],
    ['Start', formatOptionalDate(dependant.visaStart)],
    ['Expiry', formatOptionalDate(dependant.visaExpiry)],
    ['First entry', formatOptionalDate(dependant.firstEntryDate)],
  ]);
  return html`<div class="unbroken">
    <h3>${renderPersonName(plan)}</h3>
    ${facts} ${renderNotices(listDependantNotices(plan))}
  </div>`;
}
