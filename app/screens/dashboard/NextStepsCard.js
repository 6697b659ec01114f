import { useNavigation } from '@react-navigation/native';
import { CalendarCheck } from '@tamagui/lucide-icons/icons/CalendarCheck';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { Flag } from '@tamagui/lucide-icons/icons/Flag';
import { Landmark } from '@tamagui/lucide-icons/icons/Landmark';
import { Lock } from '@tamagui/lucide-icons/icons/Lock';
import { useSelector } from 'react-redux';

import { Assumptions } from '../../components/Assumptions';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeApplicationWindow, describeStepTiming } from '../../domain/explanation/summaries';
import { formatDate } from '../../domain/format';
import { useOpenStep } from '../../hooks/useOpenStep';
import { selectRoadmap } from '../../store/route/selectors';
import { ApplicationStatusRow } from '../application/ApplicationStatusRow';

/** The next step, followed by the eligibility dates once only one of each is possible. */
export function NextStepsCard({ plan }) {
  const navigation = useNavigation();
  const { nextStage, settlement, citizenship, today } = plan;
  const isDateKnown = nextStage?.outcomes.length === 1;
  // Dependants can still have steps after the main applicant has reached their goal.
  const { steps } = useSelector(selectRoadmap);
  if (steps.length === 0) return null;

  return (
    <ListCard>
      <NextStepRow today={today} />
      {isDateKnown && (
        <ListRow
          icon={CalendarCheck}
          tone="info"
          title={`Eligible on ${formatDate(nextStage.planned.eligibilityDate)}`}
          subtitle={describeApplicationWindow(nextStage.planned)}
          onPress={() => navigation.navigate('Eligibility')}
        >
          <Assumptions plan={plan} />
        </ListRow>
      )}
      {isDateKnown && settlement && citizenship && (
        <ListRow
          icon={Landmark}
          tone="info"
          title={`Citizenship from ${formatDate(citizenship.planned.eligibilityDate)}`}
          subtitle="After you are granted settlement"
          onPress={() => navigation.navigate('Eligibility', { stage: 'citizenship' })}
        />
      )}
      {nextStage && <ApplicationStatusRow application={plan.application} />}
    </ListCard>
  );
}

function NextStepRow({ today }) {
  const { steps, currentStep } = useSelector(selectRoadmap);
  const openStep = useOpenStep();
  if (!currentStep) {
    return (
      <ListRow
        icon={CircleCheck}
        title="Every step is done"
        subtitle="You have ticked everything on your roadmap."
      />
    );
  }

  const { title, number, isLocked } = currentStep;
  return (
    <ListRow
      icon={isLocked ? Lock : Flag}
      title={`Next: ${title}`}
      subtitle={`Step ${number} of ${steps.length}\n${describeStepTiming(currentStep, today)}`}
      onPress={() => openStep(currentStep)}
    />
  );
}
