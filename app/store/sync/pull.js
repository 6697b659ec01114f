import { contentChecked, selectIsContentStale } from './slice';
import { hasPremium } from '../../domain/premium';
import { fetchContent } from '../../services/api/content';
import { fetchSyncPage } from '../../services/api/records';
import { pageReceived } from '../actions';
import { contentReceived, selectContentEtag } from '../content/slice';
import { mutationRetried, selectQueue } from '../records/queueSlice';
import { selectCursor } from '../records/recordsSlice';
import { selectIsAccountLoaded } from '../route/selectors';

/** Fetches pages until the confirmed records match the server's. */
export function pullChanges() {
  return async (dispatch, getState, { adapters, api }) => {
    let page;
    do {
      page = await fetchSyncPage(api, selectCursor(getState()));
      const { records, tombstones, cursor, hasMore, profile, serverTime } = page;
      const changes = [
        ...records,
        ...tombstones.map((tombstone) => ({ ...tombstone, deleted: true })),
      ];
      const clockOffsetMs = Date.parse(serverTime) - adapters.clock.getNow();
      dispatch(pageReceived({ changes, cursor, hasMore, profile, clockOffsetMs }));
    } while (page.hasMore);

    // The server's date decides, or a phone in another time zone would retry without end.
    if (hasPremium(page.profile, page.serverTime.slice(0, 10))) {
      const blockedMutations = selectQueue(getState()).filter(({ status }) => status === 'blocked');
      blockedMutations.forEach(({ id }) => dispatch(mutationRetried(id)));
    }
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
