import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useCancellableAction } from '../../hooks/useCancellableAction';

/**
 * Runs action(task) with the screen kept on. Going back cancels it and stays on the screen.
 * progress is null unless it is running, and cancelTask is null once it cannot be cancelled.
 *
 * @param {(task: import('../../store/backup/thunks').Task) => Promise<void>} action
 */
export function useBackupTask(action) {
  const { wakeLock } = useAdapters();
  const [progress, setProgress] = useState(null);
  const { error, runAction, cancelAction } = useCancellableAction(async (signal) => {
    wakeLock.acquireLock();
    try {
      await action({ signal, onProgress: setProgress });
    } finally {
      wakeLock.releaseLock();
      setProgress(null);
    }
  });
  const cancelTask = progress?.stage === 'replacing' ? null : cancelAction;

  usePreventRemove(progress !== null, () => cancelTask?.());
  return { progress, error, startTask: runAction, cancelTask };
}
