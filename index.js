import { registerRootComponent } from 'expo';

import { deviceAdapters } from './app/adapters';
import { createApp } from './app/App';

const adapters = { ...deviceAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(createApp(adapters));
