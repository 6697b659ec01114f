import { YStack } from 'tamagui';

import { FieldError } from './FieldError';
import { OptionCard } from './OptionCard';

/** A list of choices. Each option is a `value` and the props of its OptionCard. */
export function ChoiceField({ label, options, value, error, onChange }) {
  return (
    <>
      {/* Above the list, whose end can be off the screen. */}
      <FieldError message={error} />
      <YStack role="radiogroup" aria-label={label} gap="$md">
        {options.map(({ value: optionValue, ...cardProps }) => (
          <OptionCard
            key={optionValue}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...cardProps}
          />
        ))}
      </YStack>
    </>
  );
}
