import { useNavigation } from '@react-navigation/native';
import { StickyNote } from '@tamagui/lucide-icons/icons/StickyNote';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { XStack, YStack } from 'tamagui';

import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeRequirement } from '../../domain/explanation/requirements';
import { useAdapters } from '../../hooks/useAdapters';
import { selectContent } from '../../store/content/slice';
import { saveRecord } from '../../store/records/thunks';
import { SIZE, SPACE } from '../../theme/metrics';

const CHECKBOX_STYLE = {
  width: SIZE.touch + SPACE.xs,
  marginLeft: -SPACE.sm,
  paddingLeft: SPACE.sm,
  justifyContent: 'center',
};

export const RequirementRow = memo(function RequirementRow({ requirement }) {
  const { id, stepId, title, done, notes } = requirement;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { help } = describeRequirement(requirement, useSelector(selectContent));

  function toggleDone() {
    haptics.playSelection();
    dispatch(saveRecord({ ...requirement, done: !done }));
  }

  const openDetails = () => navigation.navigate('Requirement', { stepId, requirementId: id });

  return (
    <YStack>
      <XStack>
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={done}
          style={CHECKBOX_STYLE}
          onPress={toggleDone}
        >
          <CheckMark isChecked={done} />
        </Touchable>
        <ListRow title={title} subtitle={help} style={{ flex: 1 }} onPress={openDetails}>
          {notes !== '' && (
            <XStack gap="$xs" alignItems="center">
              <StickyNote size={14} color="$info" />
              <Text variant="caption" color="$info" flex={1} numberOfLines={1}>
                {notes}
              </Text>
            </XStack>
          )}
        </ListRow>
      </XStack>
      <RecordSyncStatus recordId={id} onEdit={openDetails} />
    </YStack>
  );
});
