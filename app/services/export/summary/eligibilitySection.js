import {
  renderDetail,
  renderNotices,
  renderPersonName,
  renderSection,
  renderTable,
} from './elements';
import { listCalculationRows } from '../../../domain/explanation/calculationRows';
import {
  describeDiscretion,
  listDeadlineNotices,
  listOutcomeNotices,
} from '../../../domain/explanation/notices';
import { describeCondition, listAssumptions } from '../../../domain/explanation/summaries';
import { formatDate } from '../../../domain/format';
import { html } from '../html';

// Exporting needs premium, which includes the trip log.
const EXPLANATION_OPTIONS = { areAbsencesChecked: true };
const COLUMNS = [
  { title: 'Step', width: '32%' },
  { title: 'Basis' },
  { title: 'Result', width: '16%', isNumeric: true },
];

export function renderEligibilitySection({ plan, dependantPlans }) {
  const plans = [plan, ...dependantPlans].filter(({ nextStage }) => nextStage);
  if (plans.length === 0) return null;
  return renderSection('Eligibility calculation', plans.map(renderPlan));
}

function renderPlan(plan) {
  const stages = [plan.settlement, plan.citizenship].filter(Boolean);
  const assumptions = listAssumptions(plan, EXPLANATION_OPTIONS).map((text) => ({
    tone: 'info',
    text,
  }));
  return [
    stages.map((stage) => stage.outcomes.map((outcome) => renderOutcome(outcome, stage, plan))),
    renderNotices([...assumptions, ...listDeadlineNotices(plan)]),
  ];
}

function renderOutcome(outcome, { outcomes, isPathwayChosen }, plan) {
  const { pathway, rule } = outcome;
  const condition = outcomes.length > 1 && describeCondition(outcome).toLowerCase();
  const rows = listCalculationRows(outcome, plan, EXPLANATION_OPTIONS).map(
    ({ title, detail, value }) => [title, detail, html`<b>${value}</b>`],
  );
  const sources = rule.sourceUrl === pathway.sourceUrl ? [pathway] : [pathway, rule];
  return html`<div class="unbroken">
    <h3>${renderPersonName(plan)}: ${pathway.stage} ${condition}</h3>
    ${renderDetail(isPathwayChosen && `Your answer: “${pathway.title}”`)}
    ${renderTable(COLUMNS, rows)}
    ${renderNotices([...listDiscretionNotices(outcome, plan), ...listOutcomeNotices(outcome, plan)])}
    ${sources.map(renderSource)}
  </div>`;
}

function listDiscretionNotices(outcome, plan) {
  if (!outcome.discretionaryDate) return [];
  const title = `Or ${formatDate(outcome.discretionaryDate)}.`;
  return [{ tone: 'info', title, text: describeDiscretion(outcome, plan) }];
}

function renderSource({ sourceUrl, sourceDate }) {
  return renderDetail(`Source, as of ${formatDate(sourceDate)}: ${sourceUrl}`);
}
