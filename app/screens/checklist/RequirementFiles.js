import { Paperclip } from '@tamagui/lucide-icons/icons/Paperclip';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { AttachSheet } from './AttachSheet';
import { AttachmentRow } from '../../components/attachments/AttachmentRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { selectRequirementAttachments } from '../../store/attachments/selectors';

export function RequirementFiles({ requirement }) {
  const attachments = useSelector((state) => selectRequirementAttachments(state, requirement.id));
  const [isAttaching, setIsAttaching] = useState(false);

  return (
    <Section title="Files">
      {attachments.length > 0 && (
        <ListCard>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
        </ListCard>
      )}
      <Button
        variant="soft"
        icon={Paperclip}
        label="Attach files"
        onPress={() => setIsAttaching(true)}
      />
      {isAttaching && (
        <AttachSheet requirement={requirement} onClose={() => setIsAttaching(false)} />
      )}
    </Section>
  );
}
