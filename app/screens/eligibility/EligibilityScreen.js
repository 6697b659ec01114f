import { useState } from 'react';
import { useSelector } from 'react-redux';

import { EligibilityHero } from './EligibilityHero';
import { OutcomeExplanation } from './OutcomeExplanation';
import { PlanChoices } from './PlanChoices';
import { Disclaimer } from '../../components/Disclaimer';
import { RouteNotices } from '../../components/RouteNotices';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GoalReachedState } from '../../components/states/GoalReachedState';
import { NoRouteState } from '../../components/states/NoRouteState';
import { listDeadlineNotices } from '../../domain/explanation/notices';
import { selectPersonPlan } from '../../store/route/selectors';

const STAGE_OPTIONS = [
  { value: 'settlement', label: 'Settlement' },
  { value: 'citizenship', label: 'Citizenship' },
];

/** Explains the dates of the main applicant, or of the partner in the `personId` parameter. */
export function EligibilityScreen({ route }) {
  const plan = useSelector((state) => selectPersonPlan(state, route.params?.personId));
  const [stageName, setStageName] = useState(route.params?.stage ?? 'settlement');
  if (!plan?.nextStage) {
    return (
      <Screen>
        {plan ? <GoalReachedState visaType={plan.currentVisa.visaType} /> : <NoRouteState />}
      </Screen>
    );
  }

  const stage = plan[stageName] ?? plan.nextStage;
  return (
    <Screen>
      {plan.settlement && plan.citizenship && (
        <SegmentedControl options={STAGE_OPTIONS} value={stageName} onChange={setStageName} />
      )}
      <EligibilityHero stage={stage} plan={plan} />
      <RouteNotices notices={listDeadlineNotices(plan)} />
      {plan.settlement && <PlanChoices plan={plan} />}
      {stage.outcomes.map((outcome) => (
        <OutcomeExplanation
          key={outcome.eligibilityDate}
          outcome={outcome}
          plan={plan}
          isConditional={stage.outcomes.length > 1}
        />
      ))}
      <Disclaimer />
    </Screen>
  );
}
