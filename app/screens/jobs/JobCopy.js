import { useNavigation } from '@react-navigation/native';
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

/** Shows item, the user's copy of a job, and the error that kept the advert from loading. */
export function JobCopy({ item, error, onRetry }) {
  const openUrl = useOpenUrl();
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
      <CopyNotice error={error} onRetry={onRetry} />
      <Card>
        <SavableRow item={item} icon={BriefcaseBusiness} />
        <Text variant="strong">{item.tags.join(' · ')}</Text>
      </Card>
      <JobDescription text={item.body} />
    </Screen>
  );
}

function CopyNotice({ error, onRetry }) {
  const navigation = useNavigation();
  const propsByErrorCode = {
    not_found: { text: 'The advert is no longer on the board.' },
    premium_required: {
      text: 'The latest advert and its salary check need Premium.',
      actionLabel: 'See Premium',
      onPress: () => navigation.navigate('Paywall'),
    },
  };
  const retryProps = { text: getErrorMessage(error), actionLabel: 'Retry', onPress: onRetry };
  return (
    <Notice title="This is your saved copy" {...(propsByErrorCode[error.code] ?? retryProps)} />
  );
}
