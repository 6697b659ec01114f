import { useNavigation } from '@react-navigation/native';
import { CalendarClock } from '@tamagui/lucide-icons/icons/CalendarClock';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { XStack } from 'tamagui';

import { FlagTile } from './FlagTile';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { Text } from '../../components/Text';
import { countAbsentDays } from '../../domain/absences/calendar';
import { formatTripDates } from '../../domain/absences/trips';
import { formatCount } from '../../domain/format';

export function TripRow({ trip, today }) {
  const navigation = useNavigation();
  const editTrip = () => navigation.navigate('Trip', { tripId: trip.id });
  return (
    <>
      <TripSummaryRow
        trip={trip}
        today={today}
        leading={<FlagTile countryName={trip.country} />}
        onPress={editTrip}
      />
      <RecordSyncStatus key={trip.id} recordId={trip.id} onEdit={editTrip} />
    </>
  );
}

/** A saved or imported trip. Other props go to its ListRow. */
export function TripSummaryRow({ trip, today, ...props }) {
  const chips = [
    trip.exitDate > today && { label: 'Planned', icon: CalendarClock, tone: 'info' },
    !trip.returnDate && { label: 'Still abroad', icon: Plane, tone: 'warning' },
    trip.permittedReason && { label: 'Permitted', icon: ShieldCheck, tone: 'neutral' },
  ].filter(Boolean);
  return (
    <ListRow
      title={trip.country || 'Outside the UK'}
      value={formatCount(countAbsentDays(trip, today), 'day')}
      {...props}
    >
      <Text variant="caption" numberOfLines={4}>
        {[formatTripDates(trip), trip.reason].filter(Boolean).join(' · ')}
      </Text>
      {chips.length > 0 && (
        <XStack flexWrap="wrap" gap="$xs" marginTop={2}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </XStack>
      )}
    </ListRow>
  );
}
