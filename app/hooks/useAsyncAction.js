import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';

/**
 * Tracks an action that the user started, and ignores taps while it runs. A refusal that needs
 * premium opens the Paywall. runAction never rejects.
 */
export function useAsyncAction(action) {
  const navigation = use(NavigationContext);
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      if (error.code === 'premium_required') navigation.navigate('Paywall');
    }
    isRunningRef.current = false;
  }

  return { ...state, runAction };
}
