import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectQueue } from './queueSlice';
import { selectConfirmedTables } from './recordsSlice';
import { isLaterVersion } from '../../services/sync/timestamps';

/** Makes a selector return its previous array while the items are the same. */
export const STABLE_ARRAY = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

const selectorsByType = new Map();

/** Returns the records of a type as the user sees them: queued changes over confirmed records. */
export function selectRecords(state, type) {
  return getTypeSelectors(type).selectLiveRecords(state);
}

export function selectRecord(state, type, id) {
  const version = selectLatestVersion(state, { type, id });
  return version?.deleted ? undefined : version;
}

/** Returns the record or its tombstone, or undefined if neither is known. */
export function selectLatestVersion(state, { type, id }) {
  return getTypeSelectors(type).selectVersions(state)[id];
}

function getTypeSelectors(type) {
  if (!selectorsByType.has(type)) selectorsByType.set(type, createTypeSelectors(type));
  return selectorsByType.get(type);
}

function createTypeSelectors(type) {
  const selectQueuedChanges = createSelector(
    [selectQueue],
    (queue) => queue.flatMap(({ changes }) => changes.filter((change) => change.type === type)),
    STABLE_ARRAY,
  );
  const selectVersions = createSelector(
    [(state) => selectConfirmedTables(state)[type], selectQueuedChanges],
    overlayChanges,
  );
  const selectLiveRecords = createSelector(
    [selectVersions],
    (versions) => Object.values(versions).filter((version) => !version.deleted),
    STABLE_ARRAY,
  );
  return { selectVersions, selectLiveRecords };
}

/** Applies the server's rule, so that a change which will lose is never shown. */
function overlayChanges(confirmed, changes) {
  const versions = { ...confirmed };
  for (const change of changes) {
    if (isLaterVersion(change, versions[change.id])) versions[change.id] = change;
  }
  return versions;
}
