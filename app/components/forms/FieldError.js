import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** Renders nothing without a message. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="$danger">
      {message}
    </Text>
  );
}
