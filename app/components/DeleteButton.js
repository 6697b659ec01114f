import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';
import { useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** Calls onDelete after the user has read the consequence and confirmed. */
export function DeleteButton({ label, consequence, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={Trash2}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          text={consequence}
          confirmLabel="Delete"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
