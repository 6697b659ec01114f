import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';

/** Replaces content that was deleted or not found, and leads back to the previous screen. */
export function NotFoundState({ backLabel = 'Go back', ...props }) {
  const navigation = useNavigation();
  return (
    <EmptyState tone="info" {...props}>
      <Button label={backLabel} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
