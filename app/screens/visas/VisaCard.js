import { useNavigation } from '@react-navigation/native';
import { Check } from '@tamagui/lucide-icons/icons/Check';
import { History } from '@tamagui/lucide-icons/icons/History';
import { IdCard } from '@tamagui/lucide-icons/icons/IdCard';
import { Minus } from '@tamagui/lucide-icons/icons/Minus';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { formatDate, formatDateRange } from '../../domain/format';
import { getVisaName } from '../../domain/route/visas';

export function VisaCard({ recordId, visa, isCurrent, isCounted, replacedDate }) {
  const navigation = useNavigation();
  const { visaType, startDate, expiryDate, firstEntryDate } = visa;

  function editVisa() {
    if (isCurrent) navigation.navigate('Onboarding');
    else navigation.navigate('EarlierVisa', { visaId: visa.id });
  }

  return (
    <Card paddingVertical="$xs" gap={0}>
      <ListRow
        icon={isCurrent ? IdCard : History}
        tone={isCurrent ? 'primary' : 'neutral'}
        title={getVisaName(visaType)}
        subtitle={
          expiryDate ? formatDateRange(startDate, expiryDate) : `Granted ${formatDate(startDate)}`
        }
        onPress={editVisa}
      >
        {firstEntryDate && <Text variant="caption">Arrived {formatDate(firstEntryDate)}</Text>}
        {replacedDate && <Text variant="caption">Replaced {formatDate(replacedDate)}</Text>}
      </ListRow>
      {(isCurrent || isCounted !== null) && (
        <ChipGroup paddingBottom="$md">
          {isCurrent && <Chip tone="info" label="Current" />}
          {isCounted && <Chip icon={Check} label="Counts for settlement" />}
          {isCounted === false && (
            <Chip tone="neutral" icon={Minus} label="Not counted for settlement" />
          )}
        </ChipGroup>
      )}
      <RecordSyncStatus recordId={recordId} onEdit={editVisa} />
    </Card>
  );
}
