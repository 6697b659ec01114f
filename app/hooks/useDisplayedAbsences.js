import { useSelector } from 'react-redux';

import { describeCondition } from '../domain/explanation/summaries';
import { selectAreAbsencesChecked } from '../store/route/selectors';

/**
 * Converts the result of summarizeAbsences for display. An incomplete trip log can prove a warning
 * but never `ok`, so that status becomes `unchecked` and dayCountText a dash.
 */
export function useDisplayedAbsences({ status, total, conditionalOutcome }) {
  const isKnown = useSelector(selectAreAbsencesChecked) || status !== 'ok';
  return {
    status: isKnown ? status : 'unchecked',
    dayCountText: isKnown && total ? String(total.dayCount) : '–',
    maxDays: total?.maxDays,
    conditionText: conditionalOutcome && describeCondition(conditionalOutcome),
  };
}
