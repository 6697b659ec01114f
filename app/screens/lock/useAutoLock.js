import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import {
  appLocked,
  appUnmounted,
  selectIsAppLocked,
  selectIsAppLockEnabled,
} from '../../store/appLock/slice';

/** Android moves the app to the background for its pickers, camera and share sheet too. */
const GRACE_PERIOD_MS = 30_000;

/** Locks the app when it unmounts, or returns from more than GRACE_PERIOD_MS in the background. */
export function useAutoLock() {
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const canLock = useSelector(
    (state) => selectIsAppLockEnabled(state) && !selectIsAppLocked(state),
  );
  const [isInactive, setIsInactive] = useState(false);
  const backgroundStartMsRef = useRef(null);

  const handleAppState = useEffectEvent((appState) => {
    setIsInactive(appState !== 'active');
    // Android's passcode prompt is a stay in the background, which must not lock the app again.
    if (appState === 'background' && canLock) backgroundStartMsRef.current ??= clock.getNow();
    if (appState !== 'active' || backgroundStartMsRef.current === null) return;

    const elapsedMs = clock.getNow() - backgroundStartMsRef.current;
    backgroundStartMsRef.current = null;
    if (canLock && (elapsedMs < 0 || elapsedMs > GRACE_PERIOD_MS)) dispatch(appLocked());
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => () => dispatch(appUnmounted()), [dispatch]);

  return { isInactive };
}
