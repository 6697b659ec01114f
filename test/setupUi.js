import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Backoff, countdowns and animations then take no real time, and none outlives its test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

configure({ asyncUtilTimeout: 10_000 });
