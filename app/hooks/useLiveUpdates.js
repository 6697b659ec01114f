import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/slice';
import { selectIsSignedIn } from '../store/session/slice';
import { startLiveUpdates } from '../store/sync/live';

/** Receives other devices' changes while the app is signed in, online and on screen. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const canConnect = useSelector((state) => selectIsSignedIn(state) && selectIsOnline(state));
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (canConnect && !isInBackground) return dispatch(startLiveUpdates());
  }, [canConnect, dispatch, isInBackground]);
}
