import { listIncludedPlans } from '../../domain/family/dependants';
import { AppError } from '../../services/AppError';
import { buildCalendar } from '../../services/calendar/buildCalendar';
import { renderSummary } from '../../services/export/summary/renderSummary';
import { shareContent } from '../../services/shareContent';
import { selectDocuments } from '../attachments/documentSelectors';
import { selectToday } from '../device/slice';
import { selectRecords } from '../records/selectors';
import { selectKeyDates } from '../reminders/selectors';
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

export function shareCalendar() {
  return async (dispatch, getState, { adapters: { clock, files, share } }) => {
    const calendar = buildCalendar({
      keyDates: selectKeyDates(getState()),
      accountId: selectProfile(getState()).id,
      nowMs: clock.getNow(),
    });
    const uri = files.createTemporaryUri('Stayward dates.ics');
    await files.writeFile(uri, calendar);
    await share.shareCalendarFile({
      uri,
      mimeType: 'text/calendar',
      title: 'Add to your calendar',
    });
  };
}
