/** Amara Okafor is fictional. She studied in Leeds, and is in her fifth year as a Skilled Worker. */

import { completeFirstStep, seedChecklists } from './checklists';
import { seedJobSearch, seedSavedResources } from './directory';
import { seedRoute } from './route';
import { addDays, addMonths } from '../../app/domain/dates';
import { SELF_ID } from '../../app/domain/ids';
import { selectToday } from '../../app/store/device/slice';
import { saveDependant } from '../../app/store/family/thunks';
import { purchaseOffer } from '../../app/store/purchases/thunks';
import { selectRecords } from '../../app/store/records/selectors';
import { saveRecords } from '../../app/store/records/thunks';
import { selectApplication } from '../../app/store/route/selectors';
import { updateApplication } from '../../app/store/route/thunks';
import { saveEarlierVisa } from '../../app/store/route/visaThunks';

const DEPENDANTS = [
  {
    name: 'Chidi Okafor',
    relationship: 'partner',
    passportNumber: 'X00004821',
    ageDays: 12_500,
    passportDaysLeft: 150,
  },
  {
    name: 'Ada Okafor',
    relationship: 'child',
    passportNumber: 'X00000937',
    ageDays: 2400,
    passportDaysLeft: 1100,
  },
];

/** exitOffsetDays counts from today, so a positive value is a planned trip. */
const TRIPS = [
  {
    country: 'Nigeria',
    reason: 'Family visit',
    exitOffsetDays: -1310,
    nightCount: 24,
    hasFamily: true,
  },
  { country: 'Portugal', reason: 'Holiday', exitOffsetDays: -1005, nightCount: 9, hasFamily: true },
  { country: 'Germany', reason: 'Conference', exitOffsetDays: -820, nightCount: 5 },
  { country: 'Nigeria', reason: 'Wedding', exitOffsetDays: -610, nightCount: 21, hasFamily: true },
  { country: 'Nigeria', reason: 'Family visit', exitOffsetDays: -330, nightCount: 66 },
  { country: 'Singapore', reason: 'Work', exitOffsetDays: -190, nightCount: 58 },
  { country: 'Canada', reason: 'Holiday', exitOffsetDays: -52, nightCount: 27, hasFamily: true },
  { country: 'Spain', reason: 'Holiday', exitOffsetDays: 95, nightCount: 8, hasFamily: true },
];

export async function seedPremiumAccount(dispatch) {
  await dispatch(purchaseOffer('yearly'));
  dispatch(seedVisas);
  dispatch(seedFamily);
  dispatch(seedTrips);
  dispatch(completeFirstStep);
  await dispatch(seedChecklists);
  await dispatch(seedSavedResources);
  await dispatch(seedJobSearch);
}

function seedVisas(dispatch, getState) {
  dispatch(seedRoute({ visaType: 'skilled_worker', elapsedDays: 1560, durationMonths: 60 }));
  dispatch(updateApplication({ pathwayKey: 'work_high_salary', status: 'preparing' }));
  const { visaStart } = selectApplication(getState());
  dispatch(
    saveEarlierVisa({
      type: 'visa',
      visaType: 'student',
      startDate: addMonths(visaStart, -13),
      expiryDate: visaStart,
      firstEntryDate: null,
      appliedBeforeExpiry: null,
    }),
  );
}

function seedFamily(dispatch, getState) {
  const today = selectToday(getState());
  const { visaStart, visaExpiry } = selectApplication(getState());
  for (const { ageDays, passportDaysLeft, ...identity } of DEPENDANTS) {
    const dependant = {
      type: 'dependant',
      ...identity,
      dob: addDays(today, -ageDays),
      passportExpiry: addDays(today, passportDaysLeft),
      visaType: 'dependant',
      visaStart,
      visaExpiry,
      firstEntryDate: null,
      residenceStartDate: null,
      pathwayKey: null,
    };
    dispatch(saveDependant(dependant, { isIncluded: true }));
  }
}

function seedTrips(dispatch, getState) {
  const today = selectToday(getState());
  const familyIds = [SELF_ID, ...selectRecords(getState(), 'dependant').map(({ id }) => id)];
  const absences = TRIPS.flatMap(({ country, reason, exitOffsetDays, nightCount, hasFamily }) => {
    const exitDate = addDays(today, exitOffsetDays);
    const returnDate = addDays(exitDate, nightCount);
    const trip = { type: 'absence', country, reason, exitDate, returnDate, permittedReason: null };
    return (hasFamily ? familyIds : [SELF_ID]).map((personId) => ({ ...trip, personId }));
  });
  dispatch(saveRecords(absences));
}
