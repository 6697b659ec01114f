import { useSelector } from 'react-redux';
import { XStack } from 'tamagui';

import { CheckMark } from '../../../components/CheckMark';
import { Field, FieldBox } from '../../../components/forms/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { toggleItem } from '../../../domain/collections';
import { selectTravellers } from '../../../store/absences/selectors';

/** Picks the ids of everyone on a trip. Renders nothing for a user without dependants. */
export function TravellersField({ value, error, onChange }) {
  const travellers = useSelector(selectTravellers);
  if (travellers.length < 2) return null;

  return (
    <Field label="Who travels" error={error}>
      <XStack flexWrap="wrap" gap="$sm">
        {travellers.map(({ id, name }) => {
          const isChecked = value.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isChecked}
              style={{ maxWidth: '100%' }}
              onPress={() => onChange(toggleItem(value, id))}
            >
              <FieldBox
                isFocused={isChecked}
                minHeight="$touch"
                paddingLeft={10}
                borderRadius="$pill"
              >
                <CheckMark isChecked={isChecked} size={22} />
                <Text flexShrink={1}>{name}</Text>
              </FieldBox>
            </Touchable>
          );
        })}
      </XStack>
    </Field>
  );
}
