import { CloudDownload } from '@tamagui/lucide-icons/icons/CloudDownload';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { AttachmentThumbnail } from '../../components/attachments/AttachmentThumbnail';
import { UploadStatus } from '../../components/attachments/UploadStatus';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Heading, Text } from '../../components/Text';
import { describeFile } from '../../domain/evidence/attachments';
import { selectHasLocalFile, selectUpload, uploadQueued } from '../../store/attachments/slice';
import { selectUnsentMutation } from '../../store/records/queueSlice';

const LOCAL_CHIP = { icon: ShieldCheck, label: 'In your account and on this phone' };
const REMOTE_CHIP = { icon: CloudDownload, tone: 'info', label: 'Downloads when you open it' };

export function DocumentSummaryCard({ attachment }) {
  return (
    <Card gap="$md">
      <AttachmentThumbnail variant="preview" attachment={attachment} />
      <YStack gap={2}>
        <Heading>{attachment.fileName}</Heading>
        <Text variant="caption">{describeFile(attachment)}</Text>
      </YStack>
      <StorageStatus attachment={attachment} />
    </Card>
  );
}

function StorageStatus({ attachment }) {
  const { id } = attachment;
  const dispatch = useDispatch();
  const upload = useSelector((state) => selectUpload(state, id));
  const mutation = useSelector((state) => selectUnsentMutation(state, id));
  const isLocal = useSelector((state) => selectHasLocalFile(state, id));

  if (upload?.errorCode) {
    return (
      <ErrorNotice
        error={{ code: upload.errorCode }}
        onRetry={() => dispatch(uploadQueued(attachment))}
      />
    );
  }
  if (upload) return <UploadStatus attachmentId={id} />;
  if (mutation) return <RecordSyncStatus recordId={id} />;
  return <Chip alignSelf="flex-start" {...(isLocal ? LOCAL_CHIP : REMOTE_CHIP)} />;
}
