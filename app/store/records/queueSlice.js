import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, pageReceived } from '../actions';
import { createMutations, isHeld, prependLostChanges, supersedeHeldChanges } from './requeue';

/**
 * One action's changes, sent in one transaction.
 *
 * @typedef {object} Mutation
 * @property {number} id Increases in queue order.
 * @property {import('../../services/api/records').Change[]} changes
 * @property {number | null} editedAtMs By the phone's clock. Null if the app generated the changes.
 * @property {Record<string, string>} [baseTimes] The updatedAt that the user saw, by record key.
 * @property {'pending' | 'sent' | 'blocked' | 'refused'} status A sent mutation stays visible
 *   until a sync brings its outcome. A blocked one waits for premium, a refused one for the user.
 * @property {string | null} errorCode
 */

export const queueSlice = createSlice({
  name: 'queue',
  /** @type {Mutation[]} */
  initialState: [],
  reducers: {
    mutationQueued(draftQueue, { payload }) {
      const queue = original(draftQueue);
      return supersedeHeldChanges(
        [...queue, ...createMutations(queue, [payload])],
        payload.changes,
      );
    },
    mutationSent: (queue, { payload: id }) => setStatus(original(queue), [id], 'sent'),
    mutationRefused(draftQueue, { payload: { id, errorCode } }) {
      const status = errorCode === 'premium_required' ? 'blocked' : 'refused';
      const queue = setStatus(original(draftQueue), [id], status, errorCode);
      return supersedeHeldChanges(
        queue,
        queue.flatMap(({ changes }) => changes),
      );
    },
    mutationRetried: (queue, { payload: id }) => setStatus(original(queue), [id], 'pending'),
    /** Removes the sent mutations, apart from lostIds, which are sent again. */
    mutationsConfirmed: (queue, { payload: { lostIds } }) =>
      setStatus(original(queue), lostIds, 'pending').filter(isUnsent),
    lostChangesFound: (queue, { payload }) => prependLostChanges(original(queue), payload),
    mutationDiscarded: (queue, { payload: id }) =>
      queue.filter((mutation) => mutation.id !== id || !isHeld(mutation)),
    queueReplaced: (queue, { payload }) => payload,
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (queue, { payload }) =>
        Object.values(payload.mutation ?? {}).sort((left, right) => left.id - right.id),
      )
      .addCase(accountClosed, () => [])
      .addCase(pageReceived, (queue, { payload }) =>
        supersedeHeldChanges(original(queue), payload.changes),
      );
  },
});

export const {
  mutationQueued,
  mutationSent,
  mutationRefused,
  mutationRetried,
  mutationsConfirmed,
  lostChangesFound,
  mutationDiscarded,
  queueReplaced,
} = queueSlice.actions;

export const selectQueue = (state) => state.queue;

export function selectNextMutation(state) {
  return selectQueue(state).find(({ status }) => status === 'pending');
}

export const selectHeldMutations = createSelector([selectQueue], (queue) => queue.filter(isHeld));

/** Counts the user's own actions that the server does not have yet. */
export function selectUnsentCount(state) {
  return selectQueue(state).filter(isUnsentEdit).length;
}

/** Returns the user's latest unsent mutation of a record, if any. */
export function selectUnsentMutation(state, recordId) {
  return selectUnsentMutationsByRecordId(state).get(recordId);
}

const selectUnsentMutationsByRecordId = createSelector([selectQueue], (queue) => {
  const mutations = queue.filter(isUnsentEdit);
  return new Map(mutations.flatMap((mutation) => mutation.changes.map(({ id }) => [id, mutation])));
});

function isUnsent(mutation) {
  return mutation.status !== 'sent';
}

export function isUnsentEdit(mutation) {
  return isUnsent(mutation) && mutation.editedAtMs !== null;
}

function setStatus(queue, ids, status, errorCode = null) {
  return queue.map((mutation) =>
    ids.includes(mutation.id) ? { ...mutation, status, errorCode } : mutation,
  );
}
