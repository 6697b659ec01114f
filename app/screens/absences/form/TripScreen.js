import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { TripForm } from './TripForm';
import { selectToday } from '../../../store/device/slice';
import { selectRecord } from '../../../store/records/selectors';

const NEW_TRIP = {
  type: 'absence',
  returnDate: null,
  country: '',
  reason: '',
  permittedReason: null,
};

/** Edits the trip tripId, or adds one for personId. With isPlanning, the trip starts today. */
export function TripScreen({ navigation, route }) {
  const { tripId, personId, isPlanning } = route.params;
  const today = useSelector(selectToday);
  const trip = useSelector((state) => selectRecord(state, 'absence', tripId));
  const isDeleted = Boolean(tripId) && !trip;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  return <TripForm trip={trip ?? { ...NEW_TRIP, personId, exitDate: isPlanning ? today : null }} />;
}
