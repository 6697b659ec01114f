import { useNavigation } from '@react-navigation/native';
import { Bell } from '@tamagui/lucide-icons/icons/Bell';
import { useSelector } from 'react-redux';
import { Circle, YStack } from 'tamagui';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { selectUnreadReminderIds } from '../../store/reminders/selectors';

const MAX_BADGE_COUNT = 9;

export function ReminderBell() {
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadReminderIds).length;
  return (
    <YStack position="relative">
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Reminders, ${unreadCount} new` : 'Reminders'}
        isFilled
        onPress={() => navigation.navigate('Reminders')}
      />
      {unreadCount > 0 && (
        <Circle
          aria-hidden
          pointerEvents="none"
          position="absolute"
          top={-4}
          right={-4}
          size={22}
          backgroundColor="$danger"
        >
          <Text variant="chip" color="$surface" maxFontSizeMultiplier={1}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </Circle>
      )}
    </YStack>
  );
}
