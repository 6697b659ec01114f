import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';

import { ConfirmButton } from './ConfirmButton';

/** Calls onDelete after the user has read the consequence and confirmed. */
export function DeleteButton({ consequence, onDelete, ...props }) {
  return (
    <ConfirmButton
      icon={Trash2}
      text={consequence}
      confirmLabel="Delete"
      onConfirm={onDelete}
      {...props}
    />
  );
}
