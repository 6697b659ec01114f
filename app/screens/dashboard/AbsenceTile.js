import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { StatTile } from './StatTile';
import { AbsenceStatusChip } from '../../components/AbsenceStatusChip';
import { Text } from '../../components/Text';
import { SELF_ID } from '../../domain/ids';
import { useDisplayedAbsences } from '../../hooks/useDisplayedAbsences';
import { selectAbsenceSummary } from '../../store/route/selectors';

// Keeps the longest status on one line.
const MIN_WIDTH = 152;

export function AbsenceTile() {
  const navigation = useNavigation();
  const summary = useSelector(selectAbsenceSummary);
  const { status, dayCountText, maxDays, conditionText } = useDisplayedAbsences(summary);

  return (
    <StatTile
      label="Days away"
      value={dayCountText}
      unit={maxDays ? `of ${maxDays}` : 'no day limit'}
      minWidth={MIN_WIDTH}
      onPress={() => navigation.navigate('Absences', { personId: SELF_ID })}
    >
      {conditionText && <Text variant="caption">{conditionText}</Text>}
      <AbsenceStatusChip status={status} alignSelf="flex-start" marginTop="auto" />
    </StatTile>
  );
}
