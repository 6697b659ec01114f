import { GuideScreen } from './GuideScreen';
import { ResourcesScreen } from './ResourcesScreen';

export const RESOURCE_SCREENS = [
  { name: 'Resources', component: ResourcesScreen, initialParams: { tab: 'official' } },
  { name: 'Guide', component: GuideScreen },
];
