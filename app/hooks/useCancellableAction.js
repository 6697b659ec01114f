import { useEffect, useRef } from 'react';

import { useAsyncAction } from './useAsyncAction';

/**
 * useAsyncAction for an action whose parameter is an AbortSignal. Unmounting cancels it, and a
 * cancellation is not an error.
 */
export function useCancellableAction(action) {
  const controllerRef = useRef(null);
  const state = useAsyncAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await action(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);
  return { ...state, cancelAction: () => controllerRef.current?.abort() };
}
