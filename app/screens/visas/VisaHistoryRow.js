import { useNavigation } from '@react-navigation/native';
import { IdCard } from '@tamagui/lucide-icons/icons/IdCard';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { selectPlan } from '../../store/route/selectors';

export function VisaHistoryRow() {
  const navigation = useNavigation();
  const plan = useSelector(selectPlan);
  return (
    <ListRow
      icon={IdCard}
      title="Visa history"
      subtitle={plan ? formatCount(plan.visaHistory.length, 'visa') : 'No visa yet'}
      onPress={() => navigation.navigate('VisaHistory')}
    />
  );
}
