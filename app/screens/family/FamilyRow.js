import { useNavigation } from '@react-navigation/native';
import { Users } from '@tamagui/lucide-icons/icons/Users';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { selectRecords } from '../../store/records/selectors';

export function FamilyRow() {
  const navigation = useNavigation();
  const dependantCount = useSelector((state) => selectRecords(state, 'dependant').length);
  return (
    <ListRow
      icon={Users}
      title="Family"
      subtitle={
        dependantCount > 0 ? formatCount(dependantCount, 'dependant') : 'Your partner and children'
      }
      onPress={() => navigation.navigate('Family')}
    />
  );
}
