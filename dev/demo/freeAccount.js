import { seedRoute } from './route';
import { saveRecords } from '../../app/store/records/thunks';
import { selectRoadmap } from '../../app/store/route/selectors';

export function seedFreeAccount(dispatch, getState) {
  dispatch(seedRoute({ visaType: 'spouse_partner', elapsedDays: 20, durationMonths: 33 }));
  const requirements = selectRoadmap(getState()).currentStep.requirements.slice(0, 2);
  dispatch(saveRecords(requirements.map((requirement) => ({ ...requirement, done: true }))));
}
