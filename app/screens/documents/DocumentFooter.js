import { Eye } from '@tamagui/lucide-icons/icons/Eye';
import { Share } from '@tamagui/lucide-icons/icons/Share';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { TransferProgress } from '../../components/attachments/TransferProgress';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAdapters } from '../../hooks/useAdapters';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { selectHasLocalFile } from '../../store/attachments/slice';
import { createSharableCopy } from '../../store/attachments/thunks';

/** Opens or shares an attachment, and downloads it first if it is not on this phone. */
export function DocumentFooter({ attachment }) {
  const { share } = useAdapters();
  const isLocal = useSelector((state) => selectHasLocalFile(state, attachment.id));
  const openAction = useFileAction(attachment, share.previewFile);
  const shareAction = useFileAction(attachment, share.shareFile);
  const [isSharing, setIsSharing] = useState(false);
  const { isRunning, percent, error, cancelAction } = isSharing ? shareAction : openAction;

  function startAction(action) {
    setIsSharing(action === shareAction);
    action.runAction();
  }

  if (isRunning && !isLocal) {
    return (
      <>
        <TransferProgress label="Downloading" percent={percent} />
        <Button variant="soft" label="Cancel" onPress={cancelAction} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button icon={Eye} label="Open" onPress={() => startAction(openAction)} />
      <Button variant="soft" icon={Share} label="Share" onPress={() => startAction(shareAction)} />
    </>
  );
}

function useFileAction(attachment, handleFile) {
  const dispatch = useDispatch();
  const [percent, setPercent] = useState(0);
  const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));

  const action = useCancellableAction(async (signal) => {
    onProgress(0);
    await handleFile(await dispatch(createSharableCopy(attachment, { signal, onProgress })));
  });
  return { ...action, percent };
}
