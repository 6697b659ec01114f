import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { YStack } from 'tamagui';

import { DetailCell, DetailGrid } from './DetailGrid';
import { PartnerDates } from './PartnerDates';
import { Card, Divider } from '../../components/Card';
import { SwitchField } from '../../components/forms/SwitchField';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteNotices } from '../../components/RouteNotices';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { listDependantNotices } from '../../domain/family/dependantNotices';
import { describeDependant, maskPassportNumber } from '../../domain/family/dependants';
import { formatDate } from '../../domain/format';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { setDependantIncluded } from '../../store/family/thunks';

/** @param {{ plan: object }} props plan is the dependant's own. */
export function DependantCard({ plan }) {
  const { dependant, application, today } = plan;
  const { id, name, relationship, passportNumber, passportExpiry, visaExpiry } = dependant;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requirePremium = usePremiumGuard();
  const editDependant = () => navigation.navigate('Dependant', { dependantId: id });
  const isIncluded = application.dependantIds.includes(id);
  const toggleInclusion = () => dispatch(setDependantIncluded(id, !isIncluded));

  const [initial] = name.toUpperCase();
  const tone = relationship === 'partner' ? 'primary' : 'info';
  return (
    <Card paddingVertical={0} gap={0}>
      <ListRow
        tile={<IconTile text={initial} tone={tone} borderRadius="$pill" />}
        title={name}
        subtitle={describeDependant(dependant, today)}
        onPress={editDependant}
      >
        <Text variant="caption">Passport {maskPassportNumber(passportNumber)}</Text>
      </ListRow>
      <RecordSyncStatus recordId={id} onEdit={editDependant} />
      <YStack gap="$md" paddingBottom="$md">
        <DetailGrid>
          <DetailCell
            label="Visa expires"
            value={visaExpiry ? formatDate(visaExpiry) : 'No expiry'}
          />
          <DetailCell label="Passport expires" value={formatDate(passportExpiry)} />
        </DetailGrid>
        <RouteNotices notices={listDependantNotices(plan)} />
        {plan.nextStage && <PartnerDates plan={plan} />}
      </YStack>
      <Divider />
      <SwitchField
        label="Include in application"
        value={isIncluded}
        onChange={isIncluded ? toggleInclusion : requirePremium(toggleInclusion)}
      />
    </Card>
  );
}
