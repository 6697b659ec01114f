import { useNavigation } from '@react-navigation/native';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { X } from '@tamagui/lucide-icons/icons/X';

import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

export function JobField({ job }) {
  const navigation = useNavigation();
  const clearJob = () => navigation.setParams({ job: undefined });
  return (
    <ListCard>
      {job ? (
        <ListRow
          icon={BriefcaseBusiness}
          tone="neutral"
          title={job.title}
          subtitle={job.employer}
          trailing={
            <IconButton
              icon={X}
              tone="neutral"
              label="Clear job"
              style={{ marginRight: -10 }}
              onPress={clearJob}
            />
          }
        />
      ) : (
        <ListRow
          icon={BriefcaseBusiness}
          title="Choose a job"
          subtitle="Search, or pick a tracked job"
          onPress={() => navigation.navigate('CvJobPicker')}
        />
      )}
    </ListCard>
  );
}
