import { useNavigation } from '@react-navigation/native';

import { FlagTile } from './FlagTile';
import { TripSummaryRow } from './TripSummaryRow';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';

export function TripRow({ trip, today }) {
  const navigation = useNavigation();
  const editTrip = () => navigation.navigate('Trip', { tripId: trip.id });
  return (
    <>
      <TripSummaryRow
        trip={trip}
        today={today}
        tile={<FlagTile countryName={trip.country} />}
        onPress={editTrip}
      />
      <RecordSyncStatus key={trip.id} recordId={trip.id} onEdit={editTrip} />
    </>
  );
}
