import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { XStack, YStack } from 'tamagui';

import { EvidenceButton } from './EvidenceButton';
import { RequirementCaptions } from './RequirementCaptions';
import { CHECK_MARK_SIZE, CheckMark } from '../../components/CheckMark';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { selectPersonName } from '../../store/attachments/documentSelectors';
import { saveRecord } from '../../store/records/thunks';
import { SIZE, SPACE } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

const CHECKBOX_STYLE = {
  width: SIZE.touch + SPACE.xs,
  marginLeft: -SPACE.sm,
  paddingLeft: SPACE.sm,
};
const TITLE_STYLE = {
  flex: 1,
  minHeight: SIZE.touch,
  paddingVertical: SPACE.sm,
  justifyContent: 'center',
};

/** Centres the check mark on the title's first line. */
function getCheckMarkOffset(fontScale) {
  const lineHeight = TEXT_VARIANTS.strong.lineHeight * fontScale;
  return SPACE.xs + SPACE.sm + Math.max(0, (lineHeight - CHECK_MARK_SIZE) / 2);
}

export const RequirementRow = memo(function RequirementRow({ requirement, onAttach }) {
  const { id, stepId, title, done } = requirement;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const personName = useSelector((state) => selectPersonName(state, requirement));
  const label = formatRequirementLabel(requirement, personName);
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();

  function toggleDone() {
    haptics.playSelection();
    dispatch(saveRecord({ ...requirement, done: !done }));
  }

  const openDetails = () => navigation.navigate('Requirement', { stepId, requirementId: id });

  const evidenceButton = (
    <EvidenceButton
      requirementId={id}
      requirementLabel={label}
      onAttach={() => onAttach(requirement)}
      onOpenFiles={openDetails}
    />
  );
  return (
    <YStack>
      <XStack>
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={done}
          style={{ ...CHECKBOX_STYLE, paddingTop: getCheckMarkOffset(fontScale) }}
          onPress={toggleDone}
        >
          <CheckMark isChecked={done} />
        </Touchable>
        <YStack flex={1} paddingVertical="$xs">
          <XStack gap="$sm" alignItems="flex-start">
            <Touchable aria-label={label} style={TITLE_STYLE} onPress={openDetails}>
              <Text variant="strong">{title}</Text>
            </Touchable>
            {!isTextLarge && evidenceButton}
          </XStack>
          <RequirementCaptions
            requirement={requirement}
            personName={personName}
            onPress={openDetails}
          />
          {isTextLarge && <XStack paddingBottom="$sm">{evidenceButton}</XStack>}
        </YStack>
      </XStack>
      <RecordSyncStatus recordId={id} onEdit={openDetails} />
    </YStack>
  );
});
