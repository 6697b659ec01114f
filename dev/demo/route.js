import { addDays, addMonths } from '../../app/domain/dates';
import { toRouteAnswers } from '../../app/domain/route/application';
import { selectToday } from '../../app/store/device/slice';
import { saveRoute } from '../../app/store/route/thunks';

/** Sets up a route to settlement on a visa that started elapsedDays before today. */
export function seedRoute({ visaType, elapsedDays, durationMonths }) {
  return (dispatch, getState) => {
    const visaStart = addDays(selectToday(getState()), -elapsedDays);
    const visaExpiry = addMonths(visaStart, durationMonths);
    dispatch(
      saveRoute({ ...toRouteAnswers(null), visaType, goal: 'settlement', visaStart, visaExpiry }),
    );
  };
}
