import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/slice';
import { selectProfile } from '../store/session/slice';

const MAX_CACHE_AGE_SECONDS = 30;
const OFFLINE_RESULT = { error: { code: 'network_error' }, isFetching: false };

/**
 * Wraps a queryApi hook. The query fails at once while offline. A failed query runs again on
 * reconnection and after a purchase. error is null while a retry runs.
 */
export function useOnlineQuery(useQuery, argument) {
  const isOnline = useSelector(selectIsOnline);
  const premiumTier = useSelector((state) => selectProfile(state)?.premiumTier);
  const premiumUntil = useSelector((state) => selectProfile(state)?.premiumUntil);
  const result = useQuery(argument, { refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS });
  const { error, isFetching, refetch } = result;

  const retryFailedQuery = useEffectEvent(() => error && refetch());
  useEffect(() => {
    if (isOnline) retryFailedQuery();
  }, [isOnline, premiumTier, premiumUntil]);

  if (!isOnline) return { ...OFFLINE_RESULT, refetch };
  return { ...result, error: isFetching ? null : error };
}
