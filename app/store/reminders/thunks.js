import { shallowEqual } from 'react-redux';

import { selectPlannerInput, selectReminders, selectReminderSettings } from './selectors';
import { permissionChecked, rationaleAnswered, schedulingFinished } from './slice';
import { planReminders } from '../../domain/reminders/planReminders';
import { getFireTime } from '../../services/notifications/fireTime';
import { scheduleReminders } from '../../services/notifications/scheduleReminders';
import { selectRecord } from '../records/selectors';
import { saveGeneratedRecords, saveRecord, toTombstone } from '../records/thunks';

export function updateReminderSettings(fields) {
  return (dispatch, getState) => {
    dispatch(saveRecord({ ...selectReminderSettings(getState()), ...fields }));
  };
}

/** Saves the difference between the planned reminders and the stored ones. */
export function replanReminders() {
  return (dispatch, getState) => {
    const state = getState();
    const input = selectPlannerInput(state);
    if (!input) return;

    const storedReminders = selectReminders(state);
    const reminders = planReminders({ ...input, storedReminders });
    const plannedIds = new Set(reminders.map(({ id }) => id));
    const tombstones = storedReminders.filter(({ id }) => !plannedIds.has(id)).map(toTombstone);
    const changedReminders = reminders
      .filter(({ sent, fireDate }) => !sent && fireDate >= input.nextFireDate)
      .map((reminder) => ({ ...reminder, fireAt: formatFireAt(reminder) }))
      .filter((reminder) => !shallowEqual(reminder, selectRecord(state, 'reminder', reminder.id)));

    const changes = [...tombstones, ...changedReminders];
    if (changes.length > 0) dispatch(saveGeneratedRecords(changes));
  };
}

/** Omits the milliseconds, as the server does, so that a synced value compares equal. */
function formatFireAt({ fireDate }) {
  return getFireTime(fireDate).toISOString().replace('.000', '');
}

export function markRemindersRead(reminderIds) {
  return (dispatch, getState) => {
    const changes = selectReminders(getState())
      .filter(({ id, read }) => !read && reminderIds.includes(id))
      .map((reminder) => ({ ...reminder, read: true }));
    if (changes.length > 0) dispatch(saveGeneratedRecords(changes));
  };
}

/** Reads the permission and schedules the stored reminders. Never rejects. */
export function refreshNotifications() {
  return runExclusively(async (dispatch, getState, { adapters, api }) => {
    try {
      const permission = await adapters.notifications.getPermission();
      dispatch(permissionChecked(permission));
      // The state is still signed in during an erasure, which clears the token first.
      if (permission === 'granted' && api.getToken()) {
        await scheduleReminders(adapters, selectReminders(getState()));
      }
      dispatch(schedulingFinished({ isSuccess: true }));
    } catch {
      dispatch(schedulingFinished({ isSuccess: false }));
    }
  });
}

export function eraseNotifications() {
  return runExclusively((dispatch, getState, { adapters }) =>
    adapters.notifications.eraseNotifications(),
  );
}

/** Prevents a thunk from scheduling a notification after a later one has erased it. */
function runExclusively(thunk) {
  return (dispatch, getState, { notificationQueue }) =>
    notificationQueue.enqueueTask(() => dispatch(thunk));
}

export function requestNotificationPermission() {
  return async (dispatch, getState, { adapters: { notifications } }) => {
    await notifications.requestPermission();
    dispatch(permissionChecked(await notifications.getPermission()));
    dispatch(rationaleAnswered('accepted'));
  };
}
