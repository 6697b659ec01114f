import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { requireText } from '../../components/forms/rules';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { MAX_BASE_NAME_LENGTH, createAttachmentName } from '../../domain/evidence/attachments';
import { splitFileName } from '../../domain/fileNames';
import { updateAttachment } from '../../store/attachments/thunks';

const NAME_RULES = requireText('Enter a name for this file.', MAX_BASE_NAME_LENGTH);

export function RenameSheet({ attachment, onClose }) {
  const dispatch = useDispatch();
  const { baseName, extension } = splitFileName(attachment.fileName);
  const { control, handleSubmit } = useForm({ defaultValues: { name: baseName } });

  const submitForm = handleSubmit(({ name }) => {
    const fileName = createAttachmentName(name, attachment.mimeType);
    dispatch(updateAttachment(attachment.id, { fileName }));
    onClose();
  });

  return (
    <BottomSheet
      title="Rename file"
      footer={<Button label="Save name" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormField
        component={TextField}
        control={control}
        name="name"
        rules={NAME_RULES}
        label="File name"
        trailing={<Text color="$muted">{extension}</Text>}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
