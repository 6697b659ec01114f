import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { Paperclip } from '@tamagui/lucide-icons/icons/Paperclip';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { selectRequirementAttachments } from '../../store/attachments/selectors';
import { SIZE, SPACE } from '../../theme/metrics';

// On a narrower screen, the word Attach leaves the row's text one or two words a line.
const MIN_LABELLED_SCREEN_WIDTH = 360;

const BUTTON_STYLE = {
  minWidth: SIZE.touch,
  minHeight: SIZE.touch,
  paddingLeft: SPACE.sm,
  justifyContent: 'center',
};

/** Shows a requirement's attachment count, or Attach while it has none. */
export function EvidenceButton({ requirementId, requirementLabel, onAttach, onOpenFiles }) {
  const attachments = useSelector((state) => selectRequirementAttachments(state, requirementId));
  const hasLabel = useWindowDimensions().width >= MIN_LABELLED_SCREEN_WIDTH;

  if (attachments.length === 0) {
    return (
      <Touchable
        aria-label={`Attach to ${requirementLabel}`}
        style={BUTTON_STYLE}
        onPress={onAttach}
      >
        {hasLabel ? <Chip icon={Plus} label="Attach" /> : <Chip icon={Paperclip} label="+" />}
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
