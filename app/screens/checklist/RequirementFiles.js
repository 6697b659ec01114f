import { useNavigation } from '@react-navigation/native';
import { Paperclip } from '@tamagui/lucide-icons/icons/Paperclip';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { AttachSheet } from './AttachSheet';
import { AttachmentRow } from '../../components/attachments/AttachmentRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/format';
import { selectRequirementAttachments } from '../../store/attachments/selectors';

const MAX_LISTED_FILE_COUNT = 10;

/** Lists the newest files. The rest are in Documents, whose list is virtualized. */
export function RequirementFiles({ requirement }) {
  const navigation = useNavigation();
  const attachments = useSelector((state) => selectRequirementAttachments(state, requirement.id));
  const [isAttaching, setIsAttaching] = useState(false);

  return (
    <Section title="Files">
      {attachments.length > 0 && (
        <ListCard>
          {attachments.slice(-MAX_LISTED_FILE_COUNT).map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
          {attachments.length > MAX_LISTED_FILE_COUNT && (
            <ListRow
              title={`See all ${formatCount(attachments.length, 'file')}`}
              onPress={() => navigation.navigate('Documents', { query: requirement.title })}
            />
          )}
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
