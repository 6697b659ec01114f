import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { useSelector } from 'react-redux';

import { TripLog } from './TripLog';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { LockedState } from '../../components/states/LockedState';
import { NoRouteState } from '../../components/states/NoRouteState';
import { selectTravellers } from '../../store/absences/selectors';
import { selectIsPremium } from '../../store/session/slice';

/** Shows the trips of route.params.personId, by default the user's. Without premium, logged trips stay readable. */
export function AbsencesScreen({ navigation, route }) {
  const travellers = useSelector(selectTravellers);
  const isPremium = useSelector(selectIsPremium);
  const traveller = travellers.find(({ id }) => id === route.params?.personId) ?? travellers[0];
  const isLocked = !isPremium && travellers.every(({ trips }) => trips.length === 0);

  if (traveller && !isLocked) {
    return (
      <TripLog
        traveller={traveller}
        onSelectPerson={(personId) => navigation.setParams({ personId })}
      />
    );
  }
  return (
    <Screen>
      <ScreenTitle title="Absences" />
      {traveller ? (
        <LockedState
          icon={Plane}
          title="Know before you travel"
          text="Premium counts your days outside the UK, warns you before a limit, and shows the last safe day to come back."
        />
      ) : (
        <NoRouteState />
      )}
      <Disclaimer />
    </Screen>
  );
}
