import { listIncludedPlans } from '../../domain/family/dependants';
import { AppError } from '../../services/AppError';
import { renderSummary } from '../../services/export/summary/renderSummary';
import { shareContent } from '../../services/shareContent';
import { selectDocuments } from '../attachments/documentSelectors';
import { selectToday } from '../device/slice';
import { selectRecords } from '../records/selectors';
import { selectDependantPlans, selectPlan, selectRoadmap } from '../route/selectors';
import { selectIsPremium, selectProfile } from '../session/slice';

/** Opens the share sheet with the document summary of the whole route. It works offline. */
export function shareSummaryPdf() {
  return async (dispatch, getState, { adapters }) => {
    const state = getState();
    if (!selectIsPremium(state)) {
      throw new AppError('premium_required', 'the account has no active premium plan');
    }
    await shareContent(adapters, {
      fileName: `Document summary ${selectToday(state)}.pdf`,
      mimeType: 'application/pdf',
      content: await adapters.print.renderPdf(renderSummary(selectSummary(state))),
    });
  };
}

function selectSummary(state) {
  const plan = selectPlan(state);
  return {
    email: selectProfile(state).email,
    plan,
    dependantPlans: listIncludedPlans(plan, selectDependantPlans(state)),
    dependants: selectRecords(state, 'dependant'),
    roadmap: selectRoadmap(state),
    documents: selectDocuments(state),
  };
}
