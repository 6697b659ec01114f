import { Archive } from '@tamagui/lucide-icons/icons/Archive';
import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { TimelineStep } from './TimelineStep';
import { Assumptions } from '../../components/Assumptions';
import { ListCard } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { RouteNotices } from '../../components/RouteNotices';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { GoalReachedState } from '../../components/states/GoalReachedState';
import { NoRouteState } from '../../components/states/NoRouteState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { listDeadlineNotices } from '../../domain/explanation/notices';
import { describeRoute } from '../../domain/explanation/summaries';
import { useOpenStep } from '../../hooks/useOpenStep';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectPlan, selectRoadmap } from '../../store/route/selectors';
import { CostsCard } from '../costs/CostsCard';
import { CalendarButton } from '../reminders/CalendarButton';

export function RoadmapScreen() {
  const plan = useSelector(selectPlan);
  const refresh = useSyncRefresh();
  return (
    <Screen refresh={refresh}>
      <ScreenTitle title="Roadmap" subtitle={plan?.nextStage && describeRoute(plan)}>
        <CalendarButton />
      </ScreenTitle>
      <SyncBanner />
      {plan ? <Timeline plan={plan} /> : <NoRouteState />}
      <RetiredSteps />
      <Disclaimer />
    </Screen>
  );
}

function Timeline({ plan }) {
  const { steps } = useSelector(selectRoadmap);
  if (steps.length === 0) return <GoalReachedState visaType={plan.currentVisa.visaType} />;
  return (
    <>
      <RouteNotices notices={listDeadlineNotices(plan)} />
      <YStack>
        {steps.map((step, index) => (
          <TimelineStep
            key={step.id}
            step={step}
            previousStep={steps[index - 1]}
            isLast={index === steps.length - 1}
            today={plan.today}
          />
        ))}
      </YStack>
      <Assumptions plan={plan} textAlign="center" />
      <CostsCard />
    </>
  );
}

function RetiredSteps() {
  const { retiredSteps } = useSelector(selectRoadmap);
  const openStep = useOpenStep();
  if (retiredSteps.length === 0) return null;
  return (
    <Section title="Earlier steps">
      <ListCard>
        {retiredSteps.map((step) => (
          <ListRow
            key={step.id}
            icon={Archive}
            tone="neutral"
            title={step.title}
            subtitle="Your ticks, notes and files are kept"
            onPress={() => openStep(step)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
