import { Notice } from './Notice';
import { getErrorMessage } from '../services/errorMessages';

/** Explains a failed action beside the input that caused it. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      text={getErrorMessage(error)}
      actionLabel="Retry"
      onPress={onRetry}
    />
  );
}
