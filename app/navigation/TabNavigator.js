import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { House } from '@tamagui/lucide-icons/icons/House';
import { LayoutGrid } from '@tamagui/lucide-icons/icons/LayoutGrid';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { Route } from '@tamagui/lucide-icons/icons/Route';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'tamagui';

import { AbsencesScreen } from '../screens/absences/AbsencesScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { RoadmapScreen } from '../screens/roadmap/RoadmapScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'Home', icon: House, component: DashboardScreen },
  { name: 'Roadmap', icon: Route, component: RoadmapScreen },
  { name: 'Absences', icon: Plane, component: AbsencesScreen },
  { name: 'Jobs', icon: BriefcaseBusiness, component: JobsScreen },
  { name: 'More', icon: LayoutGrid, component: MoreScreen },
];

export function TabNavigator() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    // Five larger labels cannot fit. iOS enlarges a label while its tab is held.
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: theme.muted.val,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: theme.surface.val },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, icon: Icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
