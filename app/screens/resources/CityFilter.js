import { MapPin } from '@tamagui/lucide-icons/icons/MapPin';
import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CityField } from '../../components/forms/CityField';
import { FieldBox } from '../../components/forms/Field';
import { InlineIcon } from '../../components/InlineIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export function CityFilter({ city, onChange }) {
  // Null while the sheet is closed.
  const [draftCity, setDraftCity] = useState(null);
  const color = city ? '$primary' : '$muted';

  function applyCity(value) {
    setDraftCity(null);
    onChange(value.trim());
  }

  return (
    <>
      <Touchable
        aria-label={`City: ${city || 'Anywhere'}`}
        style={{ maxWidth: '100%' }}
        onPress={() => setDraftCity(city)}
      >
        <FieldBox
          gap={6}
          isFocused={Boolean(city)}
          backgroundColor={city ? '$primarySoft' : '$surface'}
        >
          <InlineIcon icon={MapPin} size={18} color={color} />
          <Text variant="strong" color={color} flexShrink={1}>
            {city || 'City'}
          </Text>
        </FieldBox>
      </Touchable>
      {draftCity !== null && (
        <BottomSheet
          title="Filter by city"
          onClose={() => setDraftCity(null)}
          footer={
            <>
              <Button label="Show solicitors" onPress={() => applyCity(draftCity)} />
              <Button variant="text" label="Search anywhere" onPress={() => applyCity('')} />
            </>
          }
        >
          <CityField
            listing="solicitors"
            value={draftCity}
            onChange={setDraftCity}
            onSelect={applyCity}
          />
        </BottomSheet>
      )}
    </>
  );
}
