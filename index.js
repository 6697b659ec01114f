import { registerRootComponent } from 'expo';

import { deviceAdapters } from './app/adapters';
import { App } from './app/App';

const adapters = { ...deviceAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => <App adapters={adapters} />);
