import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { refreshRequested, selectIsSyncing } from '../store/sync/slice';

/** Returns RefreshControl props. The indicator shows only for a sync that the user pulled for. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  const [isPulled, setIsPulled] = useState(false);
  const refreshing = useSelector((state) => isPulled && selectIsSyncing(state));
  if (isPulled && !refreshing) setIsPulled(false);

  function onRefresh() {
    dispatch(refreshRequested());
    setIsPulled(true);
  }

  return { refreshing, onRefresh };
}
