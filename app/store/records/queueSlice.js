import { createSelector, createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, pageReceived } from '../actions';

/**
 * One action's changes, sent in one transaction.
 *
 * @typedef {object} Mutation
 * @property {number} id Increases in queue order.
 * @property {import('../../services/api/records').Change[]} changes
 * @property {number | null} editedAtMs By the phone's clock. Null if the app generated the changes.
 * @property {'pending' | 'sent' | 'blocked' | 'refused'} status A sent mutation stays visible
 *   until a sync brings its outcome. A blocked one waits for premium, a refused one for the user.
 * @property {string | null} errorCode
 */

export const queueSlice = createSlice({
  name: 'queue',
  /** @type {Mutation[]} */
  initialState: [],
  reducers: {
    mutationQueued(queue, { payload: { changes, editedAtMs } }) {
      const id = (queue.at(-1)?.id ?? 0) + 1;
      queue.push({ id, changes, editedAtMs, status: 'pending', errorCode: null });
      supersedeHeldChanges(queue);
    },
    mutationSent(queue, { payload: id }) {
      setStatus(findMutation(queue, id), 'sent');
    },
    mutationRefused(queue, { payload: { id, errorCode } }) {
      setStatus(
        findMutation(queue, id),
        errorCode === 'premium_required' ? 'blocked' : 'refused',
        errorCode,
      );
      supersedeHeldChanges(queue);
    },
    mutationRetried(queue, { payload: id }) {
      setStatus(findMutation(queue, id), 'pending');
    },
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
      .addCase(pageReceived, (queue, { payload }) => {
        if (!payload.hasMore && !queue.every(isUnsent)) return queue.filter(isUnsent);
      });
  },
});

export const {
  mutationQueued,
  mutationSent,
  mutationRefused,
  mutationRetried,
  mutationDiscarded,
  queueReplaced,
} = queueSlice.actions;

export const selectQueue = (state) => state.queue;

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

function isUnsentEdit(mutation) {
  return isUnsent(mutation) && mutation.editedAtMs !== null;
}

function isHeld(mutation) {
  return mutation.status === 'blocked' || mutation.status === 'refused';
}

function findMutation(queue, id) {
  return queue.find((mutation) => mutation.id === id);
}

function setStatus(mutation, status, errorCode = null) {
  Object.assign(mutation, { status, errorCode });
}

/** Gives each held mutation the later edits of its records, and then sends it again. */
function supersedeHeldChanges(queue) {
  const heldMutations = queue.filter(isHeld);
  if (heldMutations.length === 0) return;

  const latestChanges = new Map(
    queue.flatMap(({ changes }) => changes.map((change) => [change.id, change])),
  );
  const isSuperseded = ({ id, updatedAt }) => latestChanges.get(id).updatedAt !== updatedAt;
  for (const mutation of heldMutations.filter(({ changes }) => changes.some(isSuperseded))) {
    mutation.changes = mutation.changes.map(({ id }) => latestChanges.get(id));
    setStatus(mutation, 'pending');
  }
}
