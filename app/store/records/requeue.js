/** Pure functions that reorder the mutation queue. */

import { groupBy } from '../../domain/collections';
import { getRecordKey, isLaterVersion } from '../../services/sync/timestamps';

export function isHeld(mutation) {
  return mutation.status === 'blocked' || mutation.status === 'refused';
}

/** Returns drafts as pending mutations whose ids follow queue's. */
export function createMutations(queue, drafts) {
  const firstId = (queue.at(-1)?.id ?? 0) + 1;
  return drafts.map((draft, index) => ({
    ...draft,
    id: firstId + index,
    status: 'pending',
    errorCode: null,
  }));
}

/**
 * Removes the held changes that one of versions replaces. That can cure a refusal, such as that of
 * the rest of a batch or of a child record, so the other held changes are then sent again.
 */
export function supersedeHeldChanges(queue, versions) {
  const heldMutations = queue.filter(isHeld);
  if (heldMutations.length === 0) return queue;

  const versionsByKey = groupBy(versions, getRecordKey);
  const isCurrent = (change) =>
    !versionsByKey.get(getRecordKey(change))?.some((version) => isLaterVersion(version, change));
  if (heldMutations.every(({ changes }) => changes.every(isCurrent))) return queue;

  const remainders = heldMutations
    .map((mutation) => ({ ...mutation, changes: mutation.changes.filter(isCurrent) }))
    .filter(({ changes }) => changes.length > 0);
  return [...queue.filter((mutation) => !isHeld(mutation)), ...createMutations(queue, remainders)];
}

/** Each lost change is its own mutation, so that one refusal holds back no other. */
export function prependLostChanges(queue, { changes, clockOffsetMs }) {
  const drafts = changes.map((change) => ({
    changes: [change],
    editedAtMs: Date.parse(change.updatedAt) - clockOffsetMs,
  }));
  return createMutations(queue, [...drafts, ...queue]);
}
