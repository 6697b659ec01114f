import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { XStack, YStack } from 'tamagui';

import { DateField } from '../../../components/forms/DateField';
import { FormField } from '../../../components/forms/FormField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Text } from '../../../components/Text';
import { useColumnStyle } from '../../../hooks/useColumnStyle';
import { selectToday } from '../../../store/device/slice';

const MIN_FIELD_WIDTH = 158;
const EXIT_RULES = { required: 'Choose the day you leave.' };
const RETURN_RULES = {
  validate: (date, { isStillAbroad }) =>
    isStillAbroad || Boolean(date) || 'Choose the day you return.',
};

/** Binds the fields exitDate, returnDate and isStillAbroad. The dates share a row where they fit. */
export function TripDateFields({ control }) {
  const today = useSelector(selectToday);
  const [exitDate, isStillAbroad] = useWatch({ control, name: ['exitDate', 'isStillAbroad'] });
  const columnStyle = useColumnStyle(MIN_FIELD_WIDTH);
  const isPlanned = exitDate > today;

  return (
    <YStack>
      <XStack flexWrap="wrap" gap="$md">
        <YStack {...columnStyle}>
          <FormField
            component={DateField}
            control={control}
            name="exitDate"
            rules={EXIT_RULES}
            label="Leave the UK"
          />
        </YStack>
        {!isStillAbroad && (
          <YStack {...columnStyle}>
            <FormField
              component={DateField}
              control={control}
              name="returnDate"
              rules={RETURN_RULES}
              label="Return"
              initialDate={exitDate}
            />
          </YStack>
        )}
      </XStack>
      <Text variant="caption" marginTop={6}>
        The days you leave and return are days in the UK.
      </Text>
      {(!isPlanned || isStillAbroad) && (
        <FormField
          component={SwitchField}
          control={control}
          name="isStillAbroad"
          label="Still abroad"
          hint={isStillAbroad ? 'We count each day until you add your return.' : undefined}
        />
      )}
    </YStack>
  );
}
