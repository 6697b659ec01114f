import { useState } from 'react';

/** The state of a field's picker, which closes when it confirms a value. */
export function usePicker(onChange) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return {
    isOpen,
    openPicker: () => setIsOpen(true),
    closePicker: () => setIsOpen(false),
    confirmValue,
  };
}
