import { useNavigation } from '@react-navigation/native';
import { StickyNote } from '@tamagui/lucide-icons/icons/StickyNote';
import { UserRound } from '@tamagui/lucide-icons/icons/UserRound';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { XStack, YStack } from 'tamagui';

import { EvidenceButton } from './EvidenceButton';
import { useRequirementHelp } from './useRequirementHelp';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { useAdapters } from '../../hooks/useAdapters';
import { selectPersonName } from '../../store/attachments/documentSelectors';
import { saveRecord } from '../../store/records/thunks';
import { SIZE, SPACE } from '../../theme/metrics';

// Below this width, as at large text sizes, the evidence button moves to its own line.
const MIN_TEXT_WIDTH = 104;

const CHECKBOX_STYLE = {
  width: SIZE.touch + SPACE.xs,
  marginLeft: -SPACE.sm,
  paddingLeft: SPACE.sm,
  justifyContent: 'center',
};

export const RequirementRow = memo(function RequirementRow({ requirement, onAttach }) {
  const { id, stepId, title, done, notes } = requirement;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { help } = useRequirementHelp(requirement);
  const personName = useSelector((state) => selectPersonName(state, requirement));
  const label = formatRequirementLabel(requirement, personName);
  const { fontScale } = useWindowDimensions();

  function toggleDone() {
    haptics.playSelection();
    dispatch(saveRecord({ ...requirement, done: !done }));
  }

  const openDetails = () => navigation.navigate('Requirement', { stepId, requirementId: id });

  return (
    <YStack>
      <XStack flexWrap="wrap" justifyContent="flex-end">
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={done}
          style={CHECKBOX_STYLE}
          onPress={toggleDone}
        >
          <CheckMark isChecked={done} />
        </Touchable>
        <ListRow
          title={title}
          trailing={false}
          style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * Math.min(fontScale, 2) }}
          onPress={openDetails}
        >
          {help ? (
            <Text variant="caption" numberOfLines={2}>
              {help}
            </Text>
          ) : null}
          {personName && <DetailLine icon={UserRound} text={`For ${personName}`} />}
          {notes !== '' && <DetailLine icon={StickyNote} text={notes} numberOfLines={1} />}
        </ListRow>
        <EvidenceButton
          requirementId={id}
          requirementLabel={label}
          onAttach={() => onAttach(requirement)}
          onOpenFiles={openDetails}
        />
      </XStack>
      <RecordSyncStatus recordId={id} onEdit={openDetails} />
    </YStack>
  );
});

function DetailLine({ icon: Icon, text, numberOfLines }) {
  return (
    <XStack gap="$xs" alignItems="center">
      <Icon size={14} color="$info" />
      <Text variant="caption" color="$info" flex={1} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </XStack>
  );
}
