import { AddDependantButton } from './AddDependantButton';
import { DependantScreen } from './DependantScreen';
import { FamilyScreen } from './FamilyScreen';
import { withPlan } from '../../components/states/withPlan';

export const FAMILY_SCREENS = [
  {
    name: 'Family',
    component: withPlan(FamilyScreen),
    options: { headerRight: () => <AddDependantButton /> },
  },
  {
    name: 'Dependant',
    component: withPlan(DependantScreen),
    options: ({ route }) => ({
      title: route.params?.dependantId ? 'Family member' : 'Add a family member',
    }),
  },
];
