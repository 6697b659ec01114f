import { EarlierVisaScreen } from './EarlierVisaScreen';
import { GrantScreen } from './GrantScreen';
import { VisaHistoryScreen } from './VisaHistoryScreen';
import { withPlan } from '../../components/states/withPlan';

export const VISA_SCREENS = [
  {
    name: 'VisaHistory',
    component: withPlan(VisaHistoryScreen),
    options: { title: 'Visa history' },
  },
  {
    name: 'EarlierVisa',
    component: withPlan(EarlierVisaScreen),
    options: ({ route }) => ({
      title: route.params?.visaId ? 'Earlier visa' : 'Add an earlier visa',
    }),
  },
  { name: 'Grant', component: withPlan(GrantScreen), options: { title: 'New visa or status' } },
];
