import { RequirementForm } from './RequirementForm';
import { SELF_ID } from '../../domain/ids';
import { useEditedRecord } from '../../hooks/useEditedRecord';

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
export function RequirementScreen({ route }) {
  const { stepId, requirementId } = route.params;
  const { record: requirement, isDeleted } = useEditedRecord('requirement', requirementId);

  return isDeleted ? null : (
    <RequirementForm requirement={requirement ?? { ...NEW_REQUIREMENT, stepId }} />
  );
}
