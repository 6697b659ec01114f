import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useSelector } from 'react-redux';

import { RequirementGroups } from './RequirementGroups';
import { StepSummaryCard } from './StepSummaryCard';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SourceLink } from '../../components/SourceLink';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Text } from '../../components/Text';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectStep } from '../../store/route/selectors';

export function ChecklistScreen({ navigation, route }) {
  const { stepId } = route.params;
  const step = useSelector((state) => selectStep(state, stepId));
  const refresh = useSyncRefresh();

  if (!step) {
    return (
      <Screen>
        <EmptyState
          icon={ListChecks}
          title="This step has gone"
          text="Your route has changed, and no longer needs it."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen refresh={refresh}>
      <SyncBanner />
      <StepSummaryCard step={step} />
      <RequirementGroups requirements={step.requirements} />
      <Button
        variant="soft"
        icon={Plus}
        label="Add your own item"
        onPress={() => navigation.navigate('Requirement', { stepId })}
      />
      <Text variant="caption" textAlign="center">
        This is a starting list. The online form gives you your own.
      </Text>
      {step.sourceUrl && <SourceLink source={step} />}
    </Screen>
  );
}
