import { EligibilityScreen } from './EligibilityScreen';
import { PathwayScreen } from './PathwayScreen';

export const ELIGIBILITY_SCREENS = [
  { name: 'Eligibility', component: EligibilityScreen },
  { name: 'Pathway', component: PathwayScreen, options: { title: 'Your path' } },
];
