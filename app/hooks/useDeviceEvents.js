import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAdapters } from './useAdapters';
import { useLiveUpdates } from './useLiveUpdates';
import { connectivityChanged, todayChanged } from '../store/device/slice';
import { refreshRequested } from '../store/sync/slice';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Tells the store about connectivity, a return to the foreground, midnight and live updates. */
export function useDeviceEvents() {
  const dispatch = useDispatch();
  const { clock, network } = useAdapters();

  useLiveUpdates();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    const updateToday = () => dispatch(todayChanged(clock.getNow()));
    // The store can be days older than this mount.
    updateToday();
    const intervalId = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      updateToday();
      dispatch(refreshRequested());
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
