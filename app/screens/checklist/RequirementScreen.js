import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { RequirementForm } from './RequirementForm';
import { SELF_ID } from '../../domain/ids';
import { selectRecord } from '../../store/records/selectors';

const NEW_REQUIREMENT = {
  type: 'requirement',
  key: null,
  personId: SELF_ID,
  category: 'document',
  title: '',
  done: false,
  notes: '',
};

/** Edits the requirement requirementId, or adds one of the user's own to stepId. */
export function RequirementScreen({ navigation, route }) {
  const { stepId, requirementId } = route.params;
  const requirement = useSelector((state) => selectRecord(state, 'requirement', requirementId));
  const isDeleted = Boolean(requirementId) && !requirement;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return isDeleted ? null : (
    <RequirementForm requirement={requirement ?? { ...NEW_REQUIREMENT, stepId }} />
  );
}
