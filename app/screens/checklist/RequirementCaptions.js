import { StickyNote } from '@tamagui/lucide-icons/icons/StickyNote';
import { UserRound } from '@tamagui/lucide-icons/icons/UserRound';
import { XStack } from 'tamagui';

import { useRequirementHelp } from './useRequirementHelp';
import { InlineIcon } from '../../components/InlineIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../theme/metrics';

const CONTAINER_STYLE = { marginTop: -6, paddingBottom: SPACE.sm, gap: SPACE.xs };

/** Extends the touch target of the title above it. Screen readers read it as plain text. */
export function RequirementCaptions({ requirement, personName, onPress }) {
  const { notes } = requirement;
  const { help } = useRequirementHelp(requirement);
  if (!help && !personName && !notes) return null;

  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      style={CONTAINER_STYLE}
      onPress={onPress}
    >
      {personName && <DetailLine icon={UserRound} text={`For ${personName}`} />}
      {help ? <Text variant="caption">{help}</Text> : null}
      {notes ? <DetailLine icon={StickyNote} text={notes} numberOfLines={2} /> : null}
    </Touchable>
  );
}

function DetailLine({ icon, text, numberOfLines }) {
  return (
    <XStack gap="$xs" alignItems="center">
      <InlineIcon icon={icon} size={14} color="$info" />
      <Text variant="caption" color="$info" flex={1} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </XStack>
  );
}
