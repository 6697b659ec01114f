import { Share } from '@tamagui/lucide-icons/icons/Share';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareSummaryPdf } from '../../store/export/thunks';

export function ExportPdfButton() {
  const dispatch = useDispatch();
  const { isRunning, error, runAction } = useAsyncAction(() => dispatch(shareSummaryPdf()));
  return (
    <>
      {error?.code !== 'premium_required' && <ErrorNotice error={error} />}
      <Button icon={Share} label="Export PDF" isBusy={isRunning} onPress={runAction} />
    </>
  );
}
