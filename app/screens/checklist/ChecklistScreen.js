import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { ChecklistTabs } from './ChecklistTabs';
import { ExportPdfButton } from './ExportPdfButton';
import { StepSummaryCard } from './StepSummaryCard';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { NotFoundState } from '../../components/states/NotFoundState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectStep } from '../../store/route/selectors';

export function ChecklistScreen({ navigation, route }) {
  const { stepId } = route.params;
  const step = useSelector((state) => selectStep(state, stepId));
  const refresh = useSyncRefresh();
  const headerTitle = step?.number ? `Step ${step.number}` : 'Earlier step';

  useLayoutEffect(() => navigation.setOptions({ title: headerTitle }), [headerTitle, navigation]);

  if (!step) {
    return (
      <Screen>
        <NotFoundState
          icon={ListChecks}
          title="This step was removed"
          text="Your route has changed, and no longer needs it."
        />
      </Screen>
    );
  }
  return (
    <Screen refresh={refresh} footer={<ExportPdfButton />}>
      <ScreenTitle title={step.title} />
      <SyncBanner />
      <StepSummaryCard step={step} />
      <ChecklistTabs step={step} />
    </Screen>
  );
}
