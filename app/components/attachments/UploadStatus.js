import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { useSelector } from 'react-redux';

import { selectUpload, selectUploadPercent } from '../../store/attachments/slice';
import { selectUnsentMutation } from '../../store/records/queueSlice';
import { Chip } from '../Chip';
import { TransferProgress } from './TransferProgress';

const WAITING_CHIP = { tone: 'neutral', icon: CloudUpload, label: 'Waiting to upload' };
const UNSYNCED_CHIP = { ...WAITING_CHIP, label: 'Waiting to sync' };
const REFUSED_CHIP = { tone: 'danger', icon: CircleAlert, label: 'Not uploaded' };

/** Renders nothing once the server has the attachment's content and record. */
export function UploadStatus({ attachmentId }) {
  const upload = useSelector((state) => selectUpload(state, attachmentId));
  const mutation = useSelector((state) => selectUnsentMutation(state, attachmentId));
  const percent = useSelector((state) => selectUploadPercent(state, attachmentId));

  if ((upload ?? mutation)?.errorCode) return <StatusChip {...REFUSED_CHIP} />;
  if (!upload) return mutation ? <StatusChip {...UNSYNCED_CHIP} /> : null;
  if (percent === null) return <StatusChip {...WAITING_CHIP} />;
  return <TransferProgress label="Uploading" percent={percent} />;
}

function StatusChip(props) {
  return <Chip alignSelf="flex-start" marginTop="$xs" {...props} />;
}
