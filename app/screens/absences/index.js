import { CountryScreen } from './form/CountryScreen';
import { TripScreen } from './form/TripScreen';
import { ImportTripsScreen } from './import/ImportTripsScreen';

function getTripTitle({ tripId, isPlanning }) {
  if (tripId) return 'Edit trip';
  return isPlanning ? 'Plan a trip' : 'Add a trip';
}

export const ABSENCE_SCREENS = [
  {
    name: 'Trip',
    component: TripScreen,
    options: ({ route }) => ({ title: getTripTitle(route.params) }),
  },
  { name: 'TripCountry', component: CountryScreen, options: { title: 'Country' } },
  { name: 'ImportTrips', component: ImportTripsScreen, options: { title: 'Import trips' } },
];
