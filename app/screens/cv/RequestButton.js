import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../services/errorMessages';
import { selectIsOnline } from '../../store/device/slice';

/**
 * A footer that runs the result of useCancellableAction, with its offline, busy and error states.
 * recovery is an optional { actionLabel, onPress } that replaces Retry.
 */
export function RequestButton({ action, label, busyLabel, variant, recovery }) {
  const { isRunning, error, runAction, cancelAction } = action;
  const isOnline = useSelector(selectIsOnline);
  const retry = error?.isRefusal ? null : { actionLabel: 'Retry', onPress: runAction };
  return (
    <>
      {!isOnline && <Notice icon={CloudOff} title="Needs connection" />}
      {isOnline && error && (
        <Notice role="alert" tone="danger" text={getErrorMessage(error)} {...(recovery ?? retry)} />
      )}
      <Button
        variant={variant}
        label={isRunning ? busyLabel : label}
        isBusy={isRunning}
        disabled={!isOnline}
        onPress={runAction}
      />
      {isRunning && <Button variant="text" label="Cancel" onPress={cancelAction} />}
    </>
  );
}
