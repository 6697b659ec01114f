import { FileText } from '@tamagui/lucide-icons/icons/FileText';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

export function CvFileRow(props) {
  const trailing = (
    <Text variant="strong" color="$primary">
      Change
    </Text>
  );
  return <ListRow icon={FileText} tone="neutral" trailing={trailing} {...props} />;
}
