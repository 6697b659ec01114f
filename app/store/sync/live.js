import { syncRequested } from './slice';
import { openLiveConnection } from '../../services/sync/liveConnection';

/** Syncs whenever the server announces a change. Returns the function that stops it. */
export function startLiveUpdates() {
  return (dispatch, getState, { adapters, api }) =>
    openLiveConnection({
      openSocket: adapters.openSocket,
      apiUrl: adapters.apiUrl,
      token: api.getToken(),
      onChange: () => dispatch(syncRequested()),
    });
}
