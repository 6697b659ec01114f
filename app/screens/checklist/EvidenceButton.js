import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { Paperclip } from '@tamagui/lucide-icons/icons/Paperclip';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useSelector } from 'react-redux';

import { ChipButton } from '../../components/ChipButton';
import { formatCount } from '../../domain/format';
import { selectRequirementAttachments } from '../../store/attachments/selectors';

/** Shows a requirement's attachment count, or Attach while it has none. */
export function EvidenceButton({ requirementId, requirementLabel, onAttach, onOpenFiles }) {
  const attachments = useSelector((state) => selectRequirementAttachments(state, requirementId));

  if (attachments.length === 0) {
    return (
      <ChipButton
        aria-label={`Attach to ${requirementLabel}`}
        icon={Plus}
        label="Attach"
        onPress={onAttach}
      />
    );
  }

  const isUploaded = attachments.every(({ storageKey }) => storageKey);
  const label = `${formatCount(attachments.length, 'file')} for ${requirementLabel}`;
  return (
    <ChipButton
      aria-label={isUploaded ? label : `${label}, not all uploaded`}
      tone={isUploaded ? 'info' : 'warning'}
      icon={isUploaded ? Paperclip : CloudUpload}
      label={attachments.length}
      onPress={onOpenFiles}
    />
  );
}
