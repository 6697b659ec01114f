import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call it before rendering. Returns a function that moves the app to an AppState. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => act(async () => listeners.forEach((listener) => listener(appState)));
}
