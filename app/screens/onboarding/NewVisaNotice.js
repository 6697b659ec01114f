import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { getNextSubmissionKind } from '../../domain/route/submission';
import { selectPlan } from '../../store/route/selectors';

/** Overwriting the current visa with a new one would discard the time that it counts for. */
export function NewVisaNotice() {
  const navigation = useNavigation();
  const plan = useSelector(selectPlan);
  if (!plan || !getNextSubmissionKind(plan)) return null;
  return (
    <Notice
      text="Change this only to correct a mistake. If you have a new visa or status, record it instead, so that your time so far still counts."
      actionLabel="Record a new visa or status"
      onPress={() => navigation.replace('Grant')}
    />
  );
}
