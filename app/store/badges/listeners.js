import { createSelector, isAnyOf } from '@reduxjs/toolkit';

import { celebrationStarted } from './slice';
import { listEarnedBadges } from '../../domain/evidence/badges';
import { selectAttachments } from '../attachments/selectors';
import { uploadQueued } from '../attachments/slice';
import { mutationQueued } from '../records/queueSlice';
import { selectRecord } from '../records/selectors';
import { saveGeneratedRecords } from '../records/thunks';
import { selectIsAccountLoaded, selectRoadmap } from '../route/selectors';
import { selectClockOffsetMs } from '../session/slice';

const isLocalEdit = isAnyOf(mutationQueued, uploadQueued);

const selectEarnedBadges = createSelector(
  [selectIsAccountLoaded, selectRoadmap, (state) => selectAttachments(state).length > 0],
  (isLoaded, roadmap, hasAttachment) =>
    isLoaded ? listEarnedBadges({ roadmap, hasAttachment }) : [],
);

/** Stores each badge when it is first earned. Only the device that earned it celebrates. */
export function startAwardingBadges(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectEarnedBadges(previousState) !== selectEarnedBadges(state),
    effect(action, { dispatch, getState, extra: { adapters } }) {
      const state = getState();
      const newBadges = selectEarnedBadges(state).filter(
        ({ id }) => !selectRecord(state, 'badge', id),
      );
      if (newBadges.length === 0) return;

      const earnedAt = new Date(adapters.clock.getNow() + selectClockOffsetMs(state)).toISOString();
      dispatch(saveGeneratedRecords(newBadges.map((badge) => ({ ...badge, earnedAt }))));
      if (isLocalEdit(action)) dispatch(celebrationStarted(newBadges.at(-1)));
    },
  });
}
