import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectLocalTime } from './slice';
import { addDays, compareDates } from '../../domain/dates';
import { listKeyDates } from '../../domain/reminders/keyDates';
import { DEFAULT_REMINDER_SETTINGS } from '../../domain/reminders/settings';
import { selectRecord, selectRecords } from '../records/selectors';
import { selectDependantPlans, selectPlan, selectRoadmap } from '../route/selectors';

const RECENT_DAY_COUNT = 90;

export function selectReminders(state) {
  return selectRecords(state, 'reminder');
}

export function selectReminderSettings(state) {
  const { type, id } = DEFAULT_REMINDER_SETTINGS;
  return selectRecord(state, type, id) ?? DEFAULT_REMINDER_SETTINGS;
}

function areItemsEqual(left, right) {
  return (
    left.length === right.length && left.every((item, index) => shallowEqual(item, right[index]))
  );
}

/** Omits the checklists, so that a tick replans reminders only if it changes a step's status. */
const selectStepDates = createSelector(
  [selectRoadmap],
  ({ steps }) => steps.map(({ requirements, readiness, ...step }) => step),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areItemsEqual } },
);

const selectFamilyRoute = createSelector(
  [selectPlan, selectDependantPlans, selectStepDates],
  (plan, dependantPlans, steps) => (plan ? { plans: [plan, ...dependantPlans], steps } : null),
);

export const selectKeyDates = createSelector([selectFamilyRoute], (route) =>
  route ? listKeyDates(route) : [],
);

/** Returns the input of planReminders without storedReminders, or null while there is no route. */
export const selectPlannerInput = createSelector(
  [selectFamilyRoute, selectReminderSettings, selectLocalTime],
  (route, settings, { nextFireDate }) => (route ? { ...route, settings, nextFireDate } : null),
);

/** Returns the due reminders that are recent or unread, latest first, then the upcoming ones. */
export const selectReminderFeed = createSelector(
  [selectReminders, selectLocalTime],
  (reminders, { nextFireDate }) => {
    const recentDate = addDays(nextFireDate, -RECENT_DAY_COUNT);
    const items = reminders
      .filter(({ read, fireDate }) => !read || fireDate >= recentDate)
      .map((reminder) => ({
        ...reminder,
        isDue: reminder.sent || reminder.fireDate < nextFireDate,
      }))
      .sort(
        (left, right) =>
          compareDates(left.fireDate, right.fireDate) || left.title.localeCompare(right.title),
      );
    return [
      ...items.filter(({ isDue }) => isDue).reverse(),
      ...items.filter(({ isDue }) => !isDue),
    ];
  },
);

export const selectUnreadReminderIds = createSelector([selectReminderFeed], (items) =>
  items.filter(({ isDue, read }) => isDue && !read).map(({ id }) => id),
);
