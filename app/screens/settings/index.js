import { SettingsScreen } from './SettingsScreen';
import { StoredDataScreen } from './StoredDataScreen';

export const SETTINGS_SCREENS = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'StoredData', component: StoredDataScreen, options: { title: 'Your data' } },
];
