import { createSelector } from '@reduxjs/toolkit';

import { planFamily } from '../../domain/family/planFamily';
import { SELF_ID } from '../../domain/ids';
import { buildRoadmap } from '../../domain/roadmap/buildRoadmap';
import { listRoadmapRecords, trackProgress } from '../../domain/roadmap/progress';
import { summarizeAbsences } from '../../domain/route/absenceStatus';
import { findTemplateById } from '../../domain/route/content';
import { planRoute } from '../../domain/route/planRoute';
import { selectEvidencedIds } from '../attachments/selectors';
import { selectContent } from '../content/slice';
import { selectToday } from '../device/slice';
import { selectHasSynced } from '../records/recordsSlice';
import { selectRecords, STABLE_ARRAY } from '../records/selectors';
import { selectIsPremium } from '../session/slice';

export function selectApplication(state) {
  return selectRecords(state, 'application')[0] ?? null;
}

/** Whether the records, and the content that they refer to, are on the phone. */
export function selectIsAccountLoaded(state) {
  const content = selectContent(state);
  if (!content || !selectHasSynced(state)) return false;
  const application = selectApplication(state);
  return !application || Boolean(findTemplateById(content, application.templateId));
}

const selectOwnAbsences = createSelector(
  [(state) => selectRecords(state, 'absence')],
  (absences) => absences.filter((absence) => absence.personId === SELF_ID),
  STABLE_ARRAY,
);

/** Returns the result of planRoute, or null while the user has no route. */
export const selectPlan = createSelector(
  [
    selectIsAccountLoaded,
    selectApplication,
    (state) => selectRecords(state, 'visa'),
    selectOwnAbsences,
    selectContent,
    selectToday,
  ],
  (isLoaded, application, visas, absences, content, today) =>
    isLoaded && application ? planRoute({ application, visas, absences, content, today }) : null,
);

/** Returns the dependants' plans, or none while there is no route. */
export const selectDependantPlans = createSelector(
  [
    selectPlan,
    (state) => selectRecords(state, 'dependant'),
    (state) => selectRecords(state, 'absence'),
  ],
  (mainPlan, dependants, absences) =>
    mainPlan ? planFamily({ mainPlan, dependants, absences }) : [],
);

/** Returns the plan of SELF_ID or of a dependant, or null without a route or such a person. */
export function selectPersonPlan(state, personId = SELF_ID) {
  if (personId === SELF_ID) return selectPlan(state);
  return selectDependantPlans(state).find(({ dependant }) => dependant.id === personId) ?? null;
}

const selectPlannedSteps = createSelector(
  [selectPlan, selectDependantPlans],
  (plan, dependantPlans) => (plan ? buildRoadmap(plan, dependantPlans) : []),
);

export const selectRoadmap = createSelector(
  [
    selectPlannedSteps,
    (state) => selectRecords(state, 'route_step'),
    (state) => selectRecords(state, 'requirement'),
    selectEvidencedIds,
    selectIsPremium,
  ],
  (plannedSteps, storedSteps, storedRequirements, evidencedIds, isPremium) =>
    trackProgress({ plannedSteps, storedSteps, storedRequirements, evidencedIds, isPremium }),
);

export function selectStep(state, stepId) {
  const { steps, retiredSteps } = selectRoadmap(state);
  return [...steps, ...retiredSteps].find((step) => step.id === stepId);
}

export const selectRoadmapRecords = createSelector(
  [selectApplication, selectRoadmap],
  (application, { steps }) => listRoadmapRecords(application, steps),
);

export const selectAbsenceSummary = createSelector([selectPlan], (plan) =>
  plan ? summarizeAbsences(plan) : null,
);

/** Without premium the trip log cannot be kept complete, although logged trips still count. */
export const selectAreAbsencesChecked = selectIsPremium;
