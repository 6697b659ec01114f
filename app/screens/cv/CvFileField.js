import { FileUp } from '@tamagui/lucide-icons/icons/FileUp';

import { CvFileRow } from './CvFileRow';
import { ListCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Field } from '../../components/forms/Field';
import { ListRow } from '../../components/ListRow';
import { MAX_CV_FILE_BYTES } from '../../domain/cv/cvDocs';
import { formatFileSize } from '../../domain/fileSizes';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const LIMIT_TEXT = formatFileSize(MAX_CV_FILE_BYTES);
const MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

export function validateCvFile(file) {
  if (!file) return 'Choose your CV, or paste its text.';
  if (file.sizeBytes > MAX_CV_FILE_BYTES) {
    return `This file is over the limit of ${LIMIT_TEXT}. Choose a smaller one, or paste the text.`;
  }
  return true;
}

/** Shows previousFile until a file is picked. */
export function CvFileField({ value, previousFile, error, onChange }) {
  const { pickers } = useAdapters();
  const file = value ?? previousFile;
  const picking = useAsyncAction(async () => {
    const [pickedFile] = await pickers.pickDocuments({ mimeTypes: MIME_TYPES });
    if (pickedFile) onChange(pickedFile);
  });

  return (
    <Field error={error}>
      <ListCard>
        {file ? (
          <CvFileRow
            title={file.fileName}
            subtitle={value ? formatFileSize(value.sizeBytes) : 'From your last analysis'}
            onPress={picking.runAction}
          />
        ) : (
          <ListRow
            icon={FileUp}
            title="Choose a file"
            subtitle={`PDF or DOCX, up to ${LIMIT_TEXT}`}
            onPress={picking.runAction}
          />
        )}
      </ListCard>
      <ErrorNotice error={picking.error} />
    </Field>
  );
}
