import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Both presets report a fontScale of 2. Android keeps it, so that each of the two layouts is tested.
if (Platform.OS === 'ios') {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
}

// Backoff, countdowns and animations then take no real time, and none outlives its test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

configure({ asyncUtilTimeout: 10_000 });
