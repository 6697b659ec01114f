import { CostsScreen } from './CostsScreen';
import { withPlan } from '../../components/states/withPlan';

export const COSTS_SCREENS = [
  { name: 'Costs', component: withPlan(CostsScreen), options: { title: 'Costs still to come' } },
];
