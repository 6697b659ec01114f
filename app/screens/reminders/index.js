import { RemindersScreen } from './RemindersScreen';

export const REMINDER_SCREENS = [{ name: 'Reminders', component: RemindersScreen }];
