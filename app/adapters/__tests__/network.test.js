import { addEventListener } from '@react-native-community/netinfo';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  addEventListener.mockImplementation((onChange) =>
    onChange({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
