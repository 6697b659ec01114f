import { ChevronDown } from '@tamagui/lucide-icons/icons/ChevronDown';

import { BottomSheet } from '../BottomSheet';
import { ChoiceField } from './ChoiceField';
import { PickerField } from './PickerField';
import { usePicker } from './usePicker';

/** Picks one key of optionLabels, an object that maps each value to its label. */
export function SelectField({ optionLabels, optionDescriptions = {}, value, onChange, ...props }) {
  const { isOpen, openPicker, closePicker, confirmValue } = usePicker(onChange);
  const options = Object.entries(optionLabels).map(([key, title]) => ({
    value: key,
    title,
    description: optionDescriptions[key],
  }));

  return (
    <>
      <PickerField
        icon={ChevronDown}
        text={optionLabels[value]}
        placeholder="Choose"
        onPress={openPicker}
        {...props}
      />
      {isOpen && (
        <BottomSheet title={props.label} onClose={closePicker}>
          <ChoiceField
            label={props.label}
            options={options}
            value={value}
            onChange={confirmValue}
          />
        </BottomSheet>
      )}
    </>
  );
}
