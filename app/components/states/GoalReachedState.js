import { useNavigation } from '@react-navigation/native';
import { Trophy } from '@tamagui/lucide-icons/icons/Trophy';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function GoalReachedState({ visaType }) {
  const navigation = useNavigation();
  if (visaType === 'citizenship') {
    return (
      <EmptyState
        icon={Trophy}
        title="You have reached your goal"
        text="As a British citizen, you have no visa to renew and no limit on time abroad."
      />
    );
  }
  return (
    <EmptyState
      icon={Trophy}
      title="You have reached your goal"
      text="Indefinite leave to remain (ILR) means that you are settled. It has no expiry date, but a very long stay abroad can end it."
    >
      <Button
        label="Plan for citizenship"
        onPress={() => navigation.navigate('Onboarding', { goal: 'citizenship' })}
      />
    </EmptyState>
  );
}
