import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';

import { createClockFake } from '../adapters-fake';
import { buildApplication } from '../builders';
import { fillField, pressButton } from '../renderApp';
import { createServerFake } from '../server-fake';
import { createOpenSocketFake } from '../socket-fake';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => require('../crypto-fake').cryptoFake);
jest.mock('react-native-quick-base64', () => require('../base64-fake').base64Fake);
jest.mock('react-native-quick-crypto', () => require('../crypto-fake').cryptoFake);
jest.mock('expo-secure-store', () => {
  const { getItem, setItem, deleteItem } =
    require('../adapters-fake').createAdaptersFake().secureStore;
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: deleteItem };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo's mock of the native module returns no subscriptions, which the adapter needs on import.
jest.mock('../../app/adapters/notifications', () => ({
  notifications: require('../notifications-fake').createNotificationsFake(),
}));

const API_URL = 'https://api.example.com';

test('index.js signs in at EXPO_PUBLIC_API_URL through the device adapters', async () => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const server = createServerFake({ clock: createClockFake(), records: [buildApplication()] });
  axios.defaults.adapter = jest.fn(server.httpAdapter);
  globalThis.WebSocket = jest.fn(createOpenSocketFake());
  require('../../index');
  const [App] = registerRootComponent.mock.lastCall;
  await render(<App />);

  await fillField('E-mail address', 'user@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');

  expect(await screen.findByRole('button', { name: 'Reminders' })).toBeOnTheScreen();
  expect(axios.defaults.adapter).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: API_URL }),
  );
});
