import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { StatTile } from './StatTile';
import { AbsenceStatusChip } from '../../components/AbsenceStatusChip';
import { SELF_ID } from '../../domain/ids';
import { selectAbsenceSummary, selectAreAbsencesChecked } from '../../store/route/selectors';

export function AbsenceTile() {
  const navigation = useNavigation();
  const { status, total } = useSelector(selectAbsenceSummary);
  const areAbsencesChecked = useSelector(selectAreAbsencesChecked);
  // Days that are already known can prove a warning, but never that all is well.
  const isKnown = areAbsencesChecked || status !== 'ok';

  return (
    <StatTile
      label="Days away"
      value={isKnown && total ? total.dayCount : '–'}
      unit={total ? `of ${total.maxDays}` : 'no day limit'}
      onPress={() => navigation.navigate('Absences', { personId: SELF_ID })}
    >
      <AbsenceStatusChip
        status={isKnown ? status : 'unchecked'}
        alignSelf="flex-start"
        marginTop="auto"
      />
    </StatTile>
  );
}
