import { Download } from '@tamagui/lucide-icons/icons/Download';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { formatTripsCsv } from '../../domain/tripImport/formatTripsCsv';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareContent } from '../../services/shareContent';

export function ExportTripsButton({ traveller: { plan, trips } }) {
  const adapters = useAdapters();
  const { isRunning, error, runAction } = useAsyncAction(() =>
    shareContent(adapters, {
      fileName: `${['Trips', plan.dependant?.name, plan.today].filter(Boolean).join(' ')}.csv`,
      mimeType: 'text/csv',
      content: formatTripsCsv(trips, plan.today),
    }),
  );
  return (
    <>
      <ErrorNotice error={error} onRetry={runAction} />
      <Button
        variant="soft"
        icon={Download}
        label="Export as CSV"
        isBusy={isRunning}
        onPress={runAction}
      />
    </>
  );
}
