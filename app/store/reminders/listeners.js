import { isAnyOf } from '@reduxjs/toolkit';

import { accountOpened } from '../actions';
import { selectPlannerInput, selectReminders } from './selectors';
import {
  localTimeChecked,
  rationaleAnswered,
  selectLocalTime,
  selectNotificationPermission,
} from './slice';
import { refreshNotifications, replanReminders } from './thunks';
import { todayChanged } from '../device/slice';
import { selectIsSignedIn } from '../session/slice';
import { refreshRequested, syncRequested } from '../sync/slice';

export function startReminding(startListening) {
  startPlanning(startListening);
  startScheduling(startListening);
  startReceivingPush(startListening);
}

function startPlanning(startListening) {
  startListening({
    actionCreator: todayChanged,
    effect(action, { dispatch, extra }) {
      dispatch(localTimeChecked(extra.adapters.clock.getNow()));
    },
  });

  // Stored reminders are no trigger, or phones in two time zones would correct each other forever.
  let plannedInput = null;
  startListening({
    predicate: (action, state) => selectPlannerInput(state) !== plannedInput,
    effect(action, { dispatch, getState }) {
      plannedInput = selectPlannerInput(getState());
      dispatch(replanReminders());
    },
  });
}

function startScheduling(startListening) {
  const isRefreshAction = isAnyOf(accountOpened, refreshRequested, rationaleAnswered);
  startListening({
    predicate: (action, state, previousState) =>
      isRefreshAction(action) ||
      selectReminders(previousState) !== selectReminders(state) ||
      selectLocalTime(previousState) !== selectLocalTime(state),
    effect: (action, { dispatch }) => dispatch(refreshNotifications()),
  });
}

function startReceivingPush(startListening) {
  const canReceivePush = (state) =>
    selectIsSignedIn(state) && selectNotificationPermission(state) === 'granted';

  startListening({
    predicate: (action, state, previousState) =>
      canReceivePush(state) && !canReceivePush(previousState),
    async effect(action, { condition, dispatch, extra }) {
      const { push } = extra.adapters;
      if (!push) return;
      const unsubscribe = push.onMessage(() => dispatch(syncRequested()));
      // Reminders are scheduled locally, so a failed registration waits for the next start.
      push.register().catch(() => {});
      await condition((nextAction, state) => !canReceivePush(state));
      unsubscribe();
    },
  });
}
