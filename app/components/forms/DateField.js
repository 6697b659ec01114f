import { Calendar } from '@tamagui/lucide-icons/icons/Calendar';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PickerField } from './PickerField';
import { formatDate } from '../../domain/format';
import { useAdapters } from '../../hooks/useAdapters';
import { selectToday } from '../../store/device/slice';

/** Picks a YYYY-MM-DD date. Without a value, the picker opens on initialDate, or else on today. */
export function DateField({ value, initialDate, isClearable = false, onChange, ...props }) {
  const { DatePicker } = useAdapters();
  const today = useSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={Calendar}
        text={value && formatDate(value)}
        placeholder="Choose date"
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          initialDate={value ?? initialDate ?? today}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
