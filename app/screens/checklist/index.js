import { ChecklistScreen } from './ChecklistScreen';
import { RequirementScreen } from './RequirementScreen';

export const CHECKLIST_SCREENS = [
  { name: 'Checklist', component: ChecklistScreen },
  {
    name: 'Requirement',
    component: RequirementScreen,
    options: ({ route }) => ({
      title: route.params.requirementId ? 'Checklist item' : 'Add an item',
    }),
  },
];
