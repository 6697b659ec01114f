import { useSelector } from 'react-redux';

import { selectPlan } from '../../store/route/selectors';
import { Screen } from '../Screen';
import { NoRouteState } from './NoRouteState';

/** Gives a screen the `plan` prop, and replaces the screen while the user has no route. */
export function withPlan(ScreenComponent) {
  return function ScreenWithPlan(props) {
    const plan = useSelector(selectPlan);
    if (plan) return <ScreenComponent plan={plan} {...props} />;
    return (
      <Screen>
        <NoRouteState />
      </Screen>
    );
  };
}
