import { useNavigation } from '@react-navigation/native';
import { Sparkles } from '@tamagui/lucide-icons/icons/Sparkles';

import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

function useOpenCvStudio(job) {
  const navigation = useNavigation();
  return () => navigation.navigate('CvStudio', { job });
}

export function CvStudioRow() {
  return (
    <ListRow
      icon={Sparkles}
      tone="info"
      title="CV Studio"
      subtitle="Match and tailor your CV"
      onPress={useOpenCvStudio()}
    />
  );
}

export function CvStudioButton() {
  return <IconButton icon={Sparkles} label="CV Studio" isFilled onPress={useOpenCvStudio()} />;
}

export function MatchCvCard({ job }) {
  return (
    <ListCard>
      <ListRow
        icon={Sparkles}
        tone="info"
        title="Match your CV"
        subtitle="See your gaps and tailor it to this job"
        onPress={useOpenCvStudio(job)}
      />
    </ListCard>
  );
}
