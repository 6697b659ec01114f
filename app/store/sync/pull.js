import { contentChecked, selectIsContentStale } from './slice';
import { hasPremium } from '../../domain/premium';
import { fetchContent } from '../../services/api/content';
import { fetchSyncPage } from '../../services/api/records';
import { AppError } from '../../services/AppError';
import { findLostChanges } from '../../services/sync/lostChanges';
import { isLaterVersion } from '../../services/sync/timestamps';
import { pageReceived } from '../actions';
import { contentReceived, selectContentEtag } from '../content/slice';
import { persistState } from '../persistence/thunks';
import {
  lostChangesFound,
  mutationRetried,
  mutationsConfirmed,
  selectQueue,
} from '../records/queueSlice';
import { selectConfirmedTables, selectCursor, selectRevisionId } from '../records/recordsSlice';
import { selectIsAccountLoaded } from '../route/selectors';

/** Fetches pages until the confirmed records match the server's. */
export function pullChanges() {
  return async (dispatch, getState) => {
    const { profile, serverTime } = await dispatch(pullNewPages()).catch((error) => {
      if (error.code !== 'cursor_ahead') throw error;
      return dispatch(reconcileRecords());
    });

    // The server's date decides, or a phone in another time zone would retry without end.
    if (hasPremium(profile, serverTime.slice(0, 10))) {
      const blockedMutations = selectQueue(getState()).filter(({ status }) => status === 'blocked');
      blockedMutations.forEach(({ id }) => dispatch(mutationRetried(id)));
    }
    dispatch(confirmSentMutations());
  };
}

export function refreshContent() {
  return async (dispatch, getState, { api }) => {
    if (!selectIsContentStale(getState()) && selectIsAccountLoaded(getState())) return;
    const content = await fetchContent(api, selectContentEtag(getState()));
    if (content) dispatch(contentReceived(content));
    dispatch(contentChecked());
  };
}

/** Resolves to the last page. */
function pullNewPages() {
  return async (dispatch, getState, services) => {
    let page = { cursor: selectCursor(getState()), revisionId: selectRevisionId(getState()) };
    do {
      page = await fetchNextPage(services, page);
      dispatch(pageReceived(page));
    } while (page.hasMore);
    return page;
  };
}

/** Downloads every record of a restored database, and queues what it lost. Resolves to the last page. */
function reconcileRecords() {
  return async (dispatch, getState, services) => {
    let page = { cursor: 0, revisionId: null };
    let changes = [];
    do {
      page = await fetchNextPage(services, page);
      changes = changes.concat(page.changes);
    } while (page.hasMore);

    const lostChanges = findLostChanges(selectConfirmedTables(getState()), changes);
    dispatch(lostChangesFound({ changes: lostChanges, clockOffsetMs: page.clockOffsetMs }));
    // The refused revisionId stays until all else is stored, so that a crash repeats this function.
    const revisionId = selectRevisionId(getState());
    dispatch(pageReceived({ ...page, changes, revisionId, isSnapshot: true }));
    await dispatch(persistState());
    dispatch(pageReceived({ ...page, changes: [] }));
    return page;
  };
}

async function fetchNextPage({ adapters, api }, previousPage) {
  const { records, tombstones, ...page } = await fetchSyncPage(
    api,
    previousPage.cursor,
    previousPage.revisionId,
  );
  return {
    ...page,
    changes: [...records, ...tombstones.map((tombstone) => ({ ...tombstone, deleted: true }))],
    clockOffsetMs: Date.parse(page.serverTime) - adapters.clock.getNow(),
  };
}

/** An acknowledgement is not enough: the database can be restored before the next pull. */
function confirmSentMutations() {
  return (dispatch, getState) => {
    const tables = selectConfirmedTables(getState());
    const isMissing = (change) => isLaterVersion(change, tables[change.type]?.[change.id]);
    const sentMutations = selectQueue(getState()).filter(({ status }) => status === 'sent');
    if (sentMutations.length === 0) return;

    const lostIds = sentMutations
      .filter(({ changes }) => changes.some(isMissing))
      .map(({ id }) => id);
    dispatch(mutationsConfirmed({ lostIds }));
    if (lostIds.length > 0) {
      throw new AppError('write_lost', `mutations ${lostIds} were acknowledged but not stored`);
    }
  };
}
