import { ABSENCE_SCREENS } from '../screens/absences';
import { ACCOUNT_SCREENS } from '../screens/account';
import { APPLICATION_SCREENS } from '../screens/application';
import { BACKUP_SCREENS } from '../screens/backup';
import { CHECKLIST_SCREENS } from '../screens/checklist';
import { COSTS_SCREENS } from '../screens/costs';
import { CV_SCREENS } from '../screens/cv';
import { DOCUMENT_SCREENS } from '../screens/documents';
import { ELIGIBILITY_SCREENS } from '../screens/eligibility';
import { FAMILY_SCREENS } from '../screens/family';
import { JOB_SCREENS } from '../screens/jobs';
import { MORE_SCREENS } from '../screens/more';
import { ONBOARDING_SCREENS } from '../screens/onboarding';
import { PAYWALL_SCREENS } from '../screens/paywall';
import { REMINDER_SCREENS } from '../screens/reminders';
import { RESOURCE_SCREENS } from '../screens/resources';
import { SETTINGS_SCREENS } from '../screens/settings';
import { VISA_SCREENS } from '../screens/visas';

/** The screens that open over the tabs. Each area lists its own in its index.js. */
export const STACK_SCREENS = [
  ...ABSENCE_SCREENS,
  ...ACCOUNT_SCREENS,
  ...APPLICATION_SCREENS,
  ...BACKUP_SCREENS,
  ...CHECKLIST_SCREENS,
  ...COSTS_SCREENS,
  ...CV_SCREENS,
  ...DOCUMENT_SCREENS,
  ...ELIGIBILITY_SCREENS,
  ...FAMILY_SCREENS,
  ...JOB_SCREENS,
  ...MORE_SCREENS,
  ...ONBOARDING_SCREENS,
  ...PAYWALL_SCREENS,
  ...REMINDER_SCREENS,
  ...RESOURCE_SCREENS,
  ...SETTINGS_SCREENS,
  ...VISA_SCREENS,
];
