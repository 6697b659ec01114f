import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { useSelector } from 'react-redux';

import { ChecklistTabs } from './ChecklistTabs';
import { ExportPdfButton } from './ExportPdfButton';
import { StepSummaryCard } from './StepSummaryCard';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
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
    <Screen refresh={refresh} footer={<ExportPdfButton />}>
      <SyncBanner />
      <StepSummaryCard step={step} />
      <ChecklistTabs step={step} />
    </Screen>
  );
}
