import Constants from 'expo-constants';

import { deviceAdapters } from '../app/adapters';

// The API runs on the computer that serves the bundle.
const [serverHost] = Constants.expoConfig.hostUri.split(':');

export const platformAdapters = {
  ...deviceAdapters,
  apiUrl: `http://${serverHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
};
