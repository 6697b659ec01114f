import { deriveId } from '../ids';

export const LEAD_DAY_OPTIONS = [180, 90, 60, 30, 7, 1];

/** @type {import('../../services/api/schema').SchemaReminderSettings} */
export const DEFAULT_REMINDER_SETTINGS = {
  type: 'reminder_settings',
  id: deriveId('reminder_settings'),
  disabledKinds: [],
  leadDays: [90, 30, 7],
  emailEnabled: false,
};
