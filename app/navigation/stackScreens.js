import { CHECKLIST_SCREENS } from '../screens/checklist';
import { ELIGIBILITY_SCREENS } from '../screens/eligibility';
import { MORE_SCREENS } from '../screens/more';
import { ONBOARDING_SCREENS } from '../screens/onboarding';
import { PAYWALL_SCREENS } from '../screens/paywall';

/** The screens that open over the tabs. Each area lists its own in its index.js. */
export const STACK_SCREENS = [
  ...CHECKLIST_SCREENS,
  ...ELIGIBILITY_SCREENS,
  ...MORE_SCREENS,
  ...ONBOARDING_SCREENS,
  ...PAYWALL_SCREENS,
];
