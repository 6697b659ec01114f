import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { Fragment } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { GapCard } from './GapCard';
import { VisaCard } from './VisaCard';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/format';
import { findRestorableVisa } from '../../domain/route/grants';
import { getNextSubmissionKind } from '../../domain/route/submission';
import { listVisaHistory } from '../../domain/route/visaHistory';
import { getVisaName } from '../../domain/route/visas';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectRecords } from '../../store/records/selectors';
import { restoreVisa } from '../../store/route/visaThunks';
import { selectIsPremium } from '../../store/session/slice';

export function VisaHistoryScreen({ navigation, plan }) {
  const refresh = useSyncRefresh();
  const footer = getNextSubmissionKind(plan) && (
    <Button label="Record a new visa or status" onPress={() => navigation.navigate('Grant')} />
  );
  return (
    <Screen refresh={refresh} footer={footer}>
      <SyncBanner />
      {listVisaHistory(plan).map(({ gap, ...entry }) => (
        <Fragment key={entry.visa.id ?? plan.application.id}>
          {gap && <GapCard gap={gap} visa={entry.visa} />}
          <VisaCard recordId={entry.visa.id ?? plan.application.id} {...entry} />
        </Fragment>
      ))}
      <IgnoredVisas plan={plan} />
      <Button
        variant="soft"
        icon={Plus}
        label="Add an earlier visa"
        onPress={() => navigation.navigate('EarlierVisa')}
      />
      <Text variant="caption" textAlign="center">
        Add every UK visa that you have lived here on. That time may let you settle sooner.
      </Text>
      <RestoreVisaButton plan={plan} />
    </Screen>
  );
}

/** Correcting the current visa's start can leave an earlier visa that does not precede it. */
function IgnoredVisas({ plan }) {
  const visas = useSelector((state) => selectRecords(state, 'visa'));
  const ignoredVisas = visas.filter((visa) => !plan.visaHistory.includes(visa));
  if (ignoredVisas.length === 0) return null;
  return (
    <Section title="Not used: these do not start before your current visa">
      {ignoredVisas.map((visa) => (
        <VisaCard key={visa.id} recordId={visa.id} visa={visa} isCounted={null} />
      ))}
    </Section>
  );
}

function RestoreVisaButton({ plan }) {
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  const visa = findRestorableVisa(plan);
  if (!visa) return null;

  const familyEffect =
    isPremium && visa.dependantVisas?.length > 0
      ? 'Family members who were granted it with you go back to their earlier visas too.'
      : 'Your family’s details do not change.';
  return (
    <DeleteButton
      label="Delete current visa or status"
      consequence={`Do this if you recorded it by mistake. Your ${getVisaName(visa.visaType)} from ${formatDate(visa.startDate)} becomes current again. ${familyEffect} Ticks, notes and files are kept.`}
      onDelete={() => dispatch(restoreVisa(visa))}
    />
  );
}
