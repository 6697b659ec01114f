import { useNavigation } from '@react-navigation/native';
import { Route } from '@tamagui/lucide-icons/icons/Route';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function NoRouteState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Route}
      title="No route yet"
      text="Tell us about your visa, and we will work out your dates and steps."
    >
      <Button label="Set up your route" onPress={() => navigation.navigate('Onboarding')} />
    </EmptyState>
  );
}
