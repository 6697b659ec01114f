import { DeleteAccountScreen } from './DeleteAccountScreen';

export const ACCOUNT_SCREENS = [
  { name: 'DeleteAccount', component: DeleteAccountScreen, options: { title: 'Delete account' } },
];
