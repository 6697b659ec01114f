import { ChevronDown } from '@tamagui/lucide-icons/icons/ChevronDown';
import { useState } from 'react';

import { BottomSheet } from '../BottomSheet';
import { ChoiceField } from './ChoiceField';
import { PickerField } from './PickerField';

/** Picks one key of optionLabels, an object that maps each value to its label. */
export function SelectField({ optionLabels, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.entries(optionLabels).map(([key, title]) => ({ value: key, title }));

  function selectOption(optionValue) {
    setIsOpen(false);
    onChange(optionValue);
  }

  return (
    <>
      <PickerField
        icon={ChevronDown}
        text={optionLabels[value]}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <BottomSheet title={props.label} onClose={() => setIsOpen(false)}>
          <ChoiceField
            label={props.label}
            options={options}
            value={value}
            onChange={selectOption}
          />
        </BottomSheet>
      )}
    </>
  );
}
