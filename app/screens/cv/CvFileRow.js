import { FileText } from '@tamagui/lucide-icons/icons/FileText';

import { ListRow } from '../../components/ListRow';

export function CvFileRow(props) {
  return <ListRow icon={FileText} tone="neutral" actionLabel="Change" {...props} />;
}
