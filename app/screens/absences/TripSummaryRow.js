import { CalendarClock } from '@tamagui/lucide-icons/icons/CalendarClock';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { countAbsentDays } from '../../domain/absences/calendar';
import { formatTripDates } from '../../domain/absences/trips';
import { formatCount } from '../../domain/format';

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
        <ChipGroup marginTop={2}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipGroup>
      )}
    </ListRow>
  );
}
