import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { Lock } from '@tamagui/lucide-icons/icons/Lock';

import { getErrorMessage, isConnectionError } from '../../services/errorMessages';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';
import { LockedState } from './LockedState';

const OFFLINE_CONTENT = {
  icon: CloudOff,
  tone: 'info',
  title: 'Needs connection',
  text: 'Check your internet and try again.',
};

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry, children }) {
  if (error.code === 'premium_required') {
    return (
      <LockedState
        icon={Lock}
        title="This needs Premium"
        text="Your account does not have Premium now. If you have just paid, tap Retry."
      >
        <Button variant="text" label="Retry" onPress={onRetry} />
      </LockedState>
    );
  }

  const content = isConnectionError(error)
    ? OFFLINE_CONTENT
    : {
        icon: CircleAlert,
        tone: 'danger',
        title: 'We could not load this',
        text: getErrorMessage(error),
      };
  return (
    <EmptyState {...content}>
      <Button label="Retry" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
