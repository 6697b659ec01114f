import { Calendar } from '@tamagui/lucide-icons/icons/Calendar';
import { useSelector } from 'react-redux';

import { PickerField } from './PickerField';
import { usePicker } from './usePicker';
import { formatDate } from '../../domain/format';
import { useAdapters } from '../../hooks/useAdapters';
import { selectToday } from '../../store/device/slice';

/** Picks a YYYY-MM-DD date. Without a value, the picker opens on initialDate, or else on today. */
export function DateField({ value, initialDate, isClearable = false, onChange, ...props }) {
  const { DatePicker } = useAdapters();
  const today = useSelector(selectToday);
  const { isOpen, openPicker, closePicker, confirmValue } = usePicker(onChange);

  return (
    <>
      <PickerField
        icon={Calendar}
        text={value && formatDate(value)}
        placeholder="Choose date"
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          initialDate={value ?? initialDate ?? today}
          onConfirm={confirmValue}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
