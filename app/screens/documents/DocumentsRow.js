import { useNavigation } from '@react-navigation/native';
import { FolderOpen } from '@tamagui/lucide-icons/icons/FolderOpen';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { selectDocuments, selectUnassignedCount } from '../../store/attachments/documentSelectors';

export function DocumentsRow() {
  const navigation = useNavigation();
  const fileCount = useSelector((state) => selectDocuments(state).length);
  const unassignedCount = useSelector(selectUnassignedCount);

  return (
    <ListRow
      icon={FolderOpen}
      title="Documents"
      subtitle={fileCount > 0 ? formatCount(fileCount, 'file') : 'All your files in one place'}
      onPress={() => navigation.navigate('Documents')}
    >
      {unassignedCount > 0 && (
        <Chip
          tone="warning"
          icon={TriangleAlert}
          label={`${unassignedCount} not on a checklist`}
          alignSelf="flex-start"
        />
      )}
    </ListRow>
  );
}
