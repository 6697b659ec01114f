import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SignOutButton } from '../../components/SignOutButton';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { selectSessionStatus } from '../../store/session/slice';
import { restoreSession } from '../../store/session/thunks';
import { refreshRequested, selectSyncError } from '../../store/sync/slice';

/** Shown while the cache is read, and during the first sync on a phone. */
export function StartupScreen() {
  const dispatch = useDispatch();
  const hasLoadFailed = useSelector((state) => selectSessionStatus(state) === 'load_failed');
  const syncError = useSelector(selectSyncError);
  const error = hasLoadFailed ? { code: 'cache_read_failed' } : syncError;

  return (
    <Screen>
      <ScreenTitle title="Stayward" />
      {error ? (
        <ErrorState
          error={error}
          onRetry={() => dispatch(hasLoadFailed ? restoreSession() : refreshRequested())}
        >
          <SignOutButton />
        </ErrorState>
      ) : (
        <Skeleton hasHero />
      )}
    </Screen>
  );
}
