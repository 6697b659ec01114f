import { PaywallScreen } from './PaywallScreen';

export const PAYWALL_SCREENS = [
  {
    name: 'Paywall',
    component: PaywallScreen,
    options: { title: 'Premium', headerShown: false, animation: 'slide_from_bottom' },
  },
];
