import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { BadgeMedal } from './BadgeMedal';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { celebrationEnded, selectCelebratedBadge } from '../../store/badges/slice';
import { SPACE } from '../../theme/metrics';

const DURATION_MS = 3000;

const MESSAGES = {
  first_doc: 'You added your first document',
  step_complete: 'You finished a step',
  ready_100: 'You are 100% ready',
};

/** Shows a new badge briefly over any screen. Touches pass through it. */
export function BadgeCelebration() {
  const badge = useSelector(selectCelebratedBadge);
  return badge && <CelebrationBanner key={badge.id} kind={badge.kind} />;
}

function CelebrationBanner({ kind }) {
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();
  const scale = useEntranceScale();

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`New badge. ${MESSAGES[kind]}`);
    const timeoutId = setTimeout(() => dispatch(celebrationEnded()), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, haptics, kind]);

  return (
    <Card
      position="absolute"
      top={insets.top + SPACE.sm}
      left="$lg"
      right="$lg"
      paddingVertical="$md"
      flexDirection="row"
      gap="$md"
      alignItems="center"
      backgroundColor="$heroInk"
      pointerEvents="none"
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <BadgeMedal kind={kind} isEarned />
      </Animated.View>
      <YStack flex={1}>
        <Text variant="label" color="$heroAccent">
          New badge
        </Text>
        <Text variant="strong" color="$onHero">
          {MESSAGES[kind]}
        </Text>
      </YStack>
    </Card>
  );
}

function useEntranceScale() {
  const [scale] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) scale.setValue(1);
      else Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true }).start();
    });
  }, [scale]);
  return scale;
}
