import { Files } from '@tamagui/lucide-icons/icons/Files';
import { Sparkles } from '@tamagui/lucide-icons/icons/Sparkles';
import { useSelector } from 'react-redux';

import { AnalysisForm } from './AnalysisForm';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LockedState } from '../../components/states/LockedState';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import { selectCvDocs } from '../../store/cv/selectors';
import { selectIsPremium } from '../../store/session/slice';

const DESCRIPTION =
  'See how well your CV fits a job, then export a tailored CV that recruiters’ software can read.';

/** route.params.job is an optional job from the board or the tracked list. */
export function CvStudioScreen({ navigation, route }) {
  const isPremium = useSelector(selectIsPremium);
  const cvDocs = useSelector(selectCvDocs);
  const draftsCard = cvDocs.length > 0 && (
    <ListCard>
      <ListRow
        icon={Files}
        tone="info"
        title="Your drafts"
        subtitle={`Saved for ${formatCount(cvDocs.length, 'job')}`}
        onPress={() => navigation.navigate('CvDrafts')}
      />
    </ListCard>
  );

  if (isPremium) {
    const header = draftsCard || <Text color="$muted">{DESCRIPTION}</Text>;
    return <AnalysisForm header={header} job={route.params?.job} />;
  }
  return (
    <Screen>
      {draftsCard}
      <LockedState icon={Sparkles} title="Match your CV to a job" text={DESCRIPTION} />
    </Screen>
  );
}
