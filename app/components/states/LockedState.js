import { useNavigation } from '@react-navigation/native';
import { Crown } from '@tamagui/lucide-icons/icons/Crown';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';

/** Says what a premium feature gives, in place of the feature. */
export function LockedState({ children, ...props }) {
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button icon={Crown} label="See Premium" onPress={() => navigation.navigate('Paywall')} />
      {children}
    </EmptyState>
  );
}
