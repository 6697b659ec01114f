import { useNavigation } from '@react-navigation/native';
import { IdCard } from '@tamagui/lucide-icons/icons/IdCard';
import { Send } from '@tamagui/lucide-icons/icons/Send';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function ExpiredVisaCard() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Send}
        title="I have applied"
        subtitle="Tell us when you sent it"
        onPress={() => navigation.navigate('ApplicationStatus', { status: 'submitted' })}
      />
      <ListRow
        icon={IdCard}
        title="I have a new visa or status"
        subtitle="Add its dates"
        onPress={() => navigation.navigate('Grant')}
      />
    </ListCard>
  );
}
