import { useSelector } from 'react-redux';

import { TripForm } from './TripForm';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { selectToday } from '../../../store/device/slice';

const NEW_TRIP = {
  type: 'absence',
  returnDate: null,
  country: '',
  reason: '',
  permittedReason: null,
};

/** Edits the trip tripId, or adds one for personId. With isPlanning, the trip starts today. */
export function TripScreen({ route }) {
  const { tripId, personId, isPlanning } = route.params;
  const today = useSelector(selectToday);
  const { record: trip, isDeleted } = useEditedRecord('absence', tripId);

  if (isDeleted) return null;
  return <TripForm trip={trip ?? { ...NEW_TRIP, personId, exitDate: isPlanning ? today : null }} />;
}
