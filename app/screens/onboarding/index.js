import { OnboardingScreen } from './OnboardingScreen';

export const ONBOARDING_SCREENS = [
  {
    name: 'Onboarding',
    component: OnboardingScreen,
    options: { title: 'Your route', headerShown: false, gestureEnabled: false },
  },
];
