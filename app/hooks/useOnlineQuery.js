import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/slice';

const MAX_CACHE_AGE_SECONDS = 30;
const OFFLINE_RESULT = { error: { code: 'network_error' }, isFetching: false };

/**
 * Wraps a queryApi hook. The query fails at once while offline, and runs again on reconnection.
 * error is null while a retry runs.
 */
export function useOnlineQuery(useQuery, argument) {
  const isOnline = useSelector(selectIsOnline);
  const result = useQuery(argument, { refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS });
  const { error, isFetching, refetch } = result;

  const retryFailedQuery = useEffectEvent(() => error && refetch());
  useEffect(() => {
    if (isOnline) retryFailedQuery();
  }, [isOnline]);

  if (!isOnline) return { ...OFFLINE_RESULT, refetch };
  return { ...result, error: isFetching ? null : error };
}
