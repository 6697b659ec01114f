import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { ExternalLink } from '@tamagui/lucide-icons/icons/ExternalLink';

import { JobDescription } from './JobDescription';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SavableRow } from '../../components/SavableRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { getErrorMessage } from '../../services/errorMessages';

const PERMANENT_CAUSES = {
  not_found: 'The advert is no longer on the board.',
  premium_required: 'The latest advert and its salary check need Premium.',
};

/** Shows item, the user's copy of a job, and the error that kept the advert from loading. */
export function JobCopy({ item, error, onRetry }) {
  const openUrl = useOpenUrl();
  const permanentCause = PERMANENT_CAUSES[error.code];
  return (
    <Screen
      footer={
        item.url && (
          <Button
            role="link"
            variant="soft"
            icon={ExternalLink}
            label="Open the job’s page"
            onPress={() => openUrl(item.url)}
          />
        )
      }
    >
      <Notice
        title="This is your saved copy"
        text={permanentCause ?? getErrorMessage(error)}
        actionLabel="Retry"
        onPress={permanentCause ? undefined : onRetry}
      />
      <Card>
        <SavableRow item={item} icon={BriefcaseBusiness} />
        <Text variant="strong">{item.tags.join(' · ')}</Text>
      </Card>
      <JobDescription text={item.body} />
    </Screen>
  );
}
