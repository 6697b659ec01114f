import { useNavigation } from '@react-navigation/native';
import { Send } from '@tamagui/lucide-icons/icons/Send';

import { ListRow } from '../../components/ListRow';
import { describeApplicationStatus } from '../../domain/explanation/applicationStatus';

export function ApplicationStatusRow({ application }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Send}
      tone="info"
      title="Your application"
      subtitle={describeApplicationStatus(application)}
      onPress={() => navigation.navigate('ApplicationStatus')}
    />
  );
}
