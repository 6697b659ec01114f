import { UnsyncedChangesScreen } from './UnsyncedChangesScreen';

export const MORE_SCREENS = [
  { name: 'UnsyncedChanges', component: UnsyncedChangesScreen, options: { title: 'Not synced' } },
];
