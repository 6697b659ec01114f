import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { useDispatch, useSelector } from 'react-redux';

import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { selectChecklistItems } from '../../store/attachments/documentSelectors';
import { selectAttachment } from '../../store/attachments/selectors';
import { updateAttachment } from '../../store/attachments/thunks';

const getRequirementId = ({ requirement }) => requirement.id;
const getStepTitle = ({ step }) => step.title;

export function MoveDocumentScreen({ navigation, route }) {
  const { attachmentId } = route.params;
  const dispatch = useDispatch();
  const checklistItems = useSelector(selectChecklistItems);
  const currentId = useSelector((state) => selectAttachment(state, attachmentId)?.requirementId);

  function moveDocument(requirementId) {
    dispatch(updateAttachment(attachmentId, { requirementId }));
    navigation.goBack();
  }

  return (
    <ListScreen
      variant="rows"
      items={checklistItems.filter(({ step }) => !step.isLocked)}
      keyExtractor={getRequirementId}
      getSectionTitle={getStepTitle}
      emptyState={
        <NotFoundState
          icon={ListChecks}
          title="No checklist items"
          text="Your roadmap has no item to move this file to. It stays in Documents."
        />
      }
      renderItem={({ requirement, personName }) => (
        <ListRow
          role="radio"
          aria-checked={requirement.id === currentId}
          title={formatRequirementLabel(requirement, personName)}
          trailing={<CheckMark isChecked={requirement.id === currentId} />}
          onPress={() => moveDocument(requirement.id)}
        />
      )}
    />
  );
}
