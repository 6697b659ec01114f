import { useNavigation } from '@react-navigation/native';

import { AttachmentThumbnail } from './AttachmentThumbnail';
import { UploadStatus } from './UploadStatus';
import { describeFile } from '../../domain/evidence/attachments';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

export function AttachmentRow({ attachment, subtitle }) {
  const navigation = useNavigation();
  return (
    <ListRow
      tile={<AttachmentThumbnail attachment={attachment} />}
      title={attachment.fileName}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Document', { attachmentId: attachment.id })}
    >
      <Text variant="caption">{describeFile(attachment)}</Text>
      <UploadStatus attachmentId={attachment.id} />
    </ListRow>
  );
}
