import { MapPin } from '@tamagui/lucide-icons/icons/MapPin';
import { XStack, YStack } from 'tamagui';

import { useGetCitiesQuery } from '../../store/directory/queries';
import { SIZE } from '../../theme/metrics';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 6;
const SUGGESTION_STYLE = { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' };

/** Takes a city, and suggests those that occur in listing, which is 'jobs' or 'solicitors'. */
export function CityField({ listing, value, onChange, onSelect = onChange }) {
  const { data: cities = [] } = useGetCitiesQuery(listing);
  const prefix = value.trim().toLowerCase();
  const suggestions = cities
    .filter((city) => city.toLowerCase().startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <YStack gap="$xs">
      <TextField
        label="Town or city"
        placeholder="Anywhere"
        value={value}
        maxLength={100}
        autoCapitalize="words"
        autoCorrect={false}
        leading={<MapPin size={20} color="$muted" />}
        onChange={onChange}
      />
      <XStack flexWrap="wrap" columnGap="$sm">
        {suggestions.map((city) => (
          <Touchable key={city} style={SUGGESTION_STYLE} onPress={() => onSelect(city)}>
            <Chip
              label={city}
              tone={city === value ? 'primary' : 'neutral'}
              paddingVertical="$sm"
            />
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}
