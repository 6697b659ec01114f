import { useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** The button of a destructive action. Other props go to the ConfirmSheet that it opens. */
export function ConfirmButton({ icon, label, onConfirm, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
