import { FileX } from '@tamagui/lucide-icons/icons/FileX';
import { FolderInput } from '@tamagui/lucide-icons/icons/FolderInput';
import { Pencil } from '@tamagui/lucide-icons/icons/Pencil';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DocumentFooter } from './DocumentFooter';
import { DocumentSummaryCard } from './DocumentSummaryCard';
import { RenameSheet } from './RenameSheet';
import { ListCard } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { selectDocument } from '../../store/attachments/documentSelectors';
import { deleteAttachment } from '../../store/attachments/thunks';

const DELETION = {
  label: 'Delete file',
  consequence: 'It is removed from your account and from all your devices. You cannot undo this.',
};
const CANCELLATION = {
  label: 'Cancel upload',
  consequence: 'This file has not reached your account yet. Cancelling deletes it from Stayward.',
  cancelLabel: 'Keep file',
};

export function DocumentScreen({ navigation, route }) {
  const { attachmentId } = route.params;
  const dispatch = useDispatch();
  const document = useSelector((state) => selectDocument(state, attachmentId));
  const [isRenaming, setIsRenaming] = useState(false);

  if (!document) {
    return (
      <Screen>
        <NotFoundState
          icon={FileX}
          title="This file was deleted"
          text="It is no longer in your account."
        />
      </Screen>
    );
  }

  const { attachment, requirement, personName } = document;

  function deleteDocument() {
    navigation.goBack();
    dispatch(deleteAttachment(attachment));
  }

  return (
    <Screen footer={<DocumentFooter attachment={attachment} />}>
      <DocumentSummaryCard attachment={attachment} />
      <ListCard>
        <ListRow icon={Pencil} title="Rename" onPress={() => setIsRenaming(true)} />
        <ListRow
          icon={FolderInput}
          tone={requirement ? 'primary' : 'warning'}
          title="Move"
          subtitle={
            requirement
              ? `Now in ${formatRequirementLabel(requirement, personName)}`
              : 'Its checklist item was deleted'
          }
          onPress={() => navigation.navigate('MoveDocument', { attachmentId })}
        />
      </ListCard>
      <DeleteButton
        {...(attachment.storageKey ? DELETION : CANCELLATION)}
        onDelete={deleteDocument}
      />
      {isRenaming && <RenameSheet attachment={attachment} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
