import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="text" label={cancelLabel} onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onCancel}>
      <Text color="$muted">{text}</Text>
    </BottomSheet>
  );
}
