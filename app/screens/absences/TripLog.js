import { useNavigation } from '@react-navigation/native';
import { CalendarSearch } from '@tamagui/lucide-icons/icons/CalendarSearch';
import { FileUp } from '@tamagui/lucide-icons/icons/FileUp';
import { PlaneTakeoff } from '@tamagui/lucide-icons/icons/PlaneTakeoff';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';

import { ExportTripsButton } from './ExportTripsButton';
import { RuleCards } from './RuleCards';
import { TravellerTabs } from './TravellerTabs';
import { TripRow } from './TripRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { PremiumNotice } from '../../components/PremiumNotice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';

export function TripLog({ traveller, onSelectPerson }) {
  const { id: personId, plan, trips } = traveller;
  const navigation = useNavigation();
  const refresh = useSyncRefresh();
  const requirePremium = usePremiumGuard();

  const createLink = (name, params) =>
    requirePremium(() => navigation.navigate(name, { personId, ...params }));
  const addTrip = createLink('Trip');
  const importTrips = createLink('ImportTrips');

  const header = (
    <>
      <ScreenTitle title="Absences">
        <IconButton isFilled icon={FileUp} label="Import trips" onPress={importTrips} />
        <IconButton isFilled icon={Plus} label="New trip" onPress={addTrip} />
      </ScreenTitle>
      <SyncBanner />
      <PremiumNotice text="You can still see, export and remove your trips. Adding and changing them needs Premium." />
      <TravellerTabs value={personId} onChange={onSelectPerson} />
      {plan.absences.length > 0 && <RuleCards plan={plan} />}
      {trips.length > 0 && (
        <ListCard>
          <ListRow
            icon={CalendarSearch}
            title="Plan a trip"
            subtitle="See how long you can be away"
            onPress={createLink('Trip', { isPlanning: true })}
          />
        </ListCard>
      )}
    </>
  );

  if (trips.length === 0) {
    return (
      <Screen refresh={refresh}>
        {header}
        <EmptyState
          icon={PlaneTakeoff}
          title="No trips logged"
          text="Add each trip outside the UK and we will count it against your limit."
        >
          <Button label="Add a trip" onPress={addTrip} />
          <Button variant="text" label="Import from a spreadsheet" onPress={importTrips} />
        </EmptyState>
        <Disclaimer />
      </Screen>
    );
  }
  return (
    <ListScreen
      variant="rows"
      items={trips}
      renderItem={(trip) => <TripRow trip={trip} today={plan.today} />}
      header={header}
      listFooter={
        <>
          <ExportTripsButton traveller={traveller} />
          <Disclaimer />
        </>
      }
      refresh={refresh}
    />
  );
}
