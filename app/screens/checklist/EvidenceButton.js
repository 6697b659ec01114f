import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { Paperclip } from '@tamagui/lucide-icons/icons/Paperclip';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { selectRequirementAttachments } from '../../store/attachments/selectors';
import { SIZE } from '../../theme/metrics';

const BUTTON_STYLE = { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' };

/** Shows a requirement's attachment count, or Attach while it has none. */
export function EvidenceButton({ requirementId, requirementLabel, onAttach, onOpenFiles }) {
  const attachments = useSelector((state) => selectRequirementAttachments(state, requirementId));

  if (attachments.length === 0) {
    return (
      <Touchable
        aria-label={`Attach to ${requirementLabel}`}
        style={BUTTON_STYLE}
        onPress={onAttach}
      >
        <Chip icon={Plus} label="Attach" />
      </Touchable>
    );
  }

  const isUploaded = attachments.every(({ storageKey }) => storageKey);
  const label = `${formatCount(attachments.length, 'file')} for ${requirementLabel}`;
  return (
    <Touchable
      aria-label={isUploaded ? label : `${label}, not all uploaded`}
      style={BUTTON_STYLE}
      onPress={onOpenFiles}
    >
      <Chip
        tone={isUploaded ? 'info' : 'warning'}
        icon={isUploaded ? Paperclip : CloudUpload}
        label={attachments.length}
      />
    </Touchable>
  );
}
