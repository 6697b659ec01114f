import { ApplicationStatusScreen } from './ApplicationStatusScreen';
import { withPlan } from '../../components/states/withPlan';

export const APPLICATION_SCREENS = [
  {
    name: 'ApplicationStatus',
    component: withPlan(ApplicationStatusScreen),
    options: { title: 'Your application' },
  },
];
