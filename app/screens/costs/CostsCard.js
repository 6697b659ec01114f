import { useNavigation } from '@react-navigation/native';
import { Wallet } from '@tamagui/lucide-icons/icons/Wallet';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatCount, formatPence } from '../../domain/format';
import { selectCosts } from '../../store/route/costSelectors';

export function CostsCard() {
  const navigation = useNavigation();
  const { totalPence, people } = useSelector(selectCosts);
  const summary = `${formatPence(totalPence)} for ${formatCount(people.length, 'person', 'people')}`;
  return (
    <ListCard>
      <ListRow
        icon={Wallet}
        tone="info"
        title="Costs still to come"
        subtitle={totalPence > 0 ? summary : 'Nothing left to pay'}
        onPress={() => navigation.navigate('Costs')}
      />
    </ListCard>
  );
}
