import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { DetailCell, DetailGrid } from './DetailGrid';
import { PartnerDates } from './PartnerDates';
import { Card, Divider } from '../../components/Card';
import { SwitchField } from '../../components/forms/SwitchField';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteNotices } from '../../components/RouteNotices';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { listDependantNotices } from '../../domain/family/dependantNotices';
import { describeDependant, maskPassportNumber } from '../../domain/family/dependants';
import { formatDate } from '../../domain/format';
import { setDependantIncluded } from '../../store/family/thunks';
import { selectIsPremium } from '../../store/session/slice';

/** @param {{ plan: object }} props plan is the dependant's own. */
export function DependantCard({ plan }) {
  const { dependant, application, today } = plan;
  const { id, name, relationship, passportNumber, passportExpiry, visaExpiry } = dependant;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  const editDependant = () => navigation.navigate('Dependant', { dependantId: id });

  function changeInclusion(isIncluded) {
    if (isIncluded && !isPremium) navigation.navigate('Paywall');
    else dispatch(setDependantIncluded(id, isIncluded));
  }

  const [initial] = name.toUpperCase();
  const tone = relationship === 'partner' ? 'primary' : 'info';
  return (
    <Card paddingVertical={0} gap={0}>
      <ListRow
        leading={<IconTile text={initial} tone={tone} borderRadius="$pill" />}
        title={name}
        subtitle={describeDependant(dependant, today)}
        onPress={editDependant}
      />
      <RecordSyncStatus recordId={id} onEdit={editDependant} />
      <YStack gap="$md" paddingBottom="$md">
        <DetailGrid>
          <DetailCell
            label="Visa expires"
            value={visaExpiry ? formatDate(visaExpiry) : 'No expiry'}
          />
          <DetailCell
            label={`Passport ${maskPassportNumber(passportNumber)}`}
            value={formatDate(passportExpiry)}
          />
        </DetailGrid>
        <RouteNotices notices={listDependantNotices(plan)} />
        {plan.nextStage && <PartnerDates plan={plan} />}
      </YStack>
      <Divider />
      <SwitchField
        label="Include in application"
        value={application.dependantIds.includes(id)}
        onChange={changeInclusion}
      />
    </Card>
  );
}
