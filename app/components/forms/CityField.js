import { MapPin } from '@tamagui/lucide-icons/icons/MapPin';
import { YStack } from 'tamagui';

import { useGetCitiesQuery } from '../../store/directory/queries';
import { ChipButton } from '../ChipButton';
import { ChipGroup } from '../ChipGroup';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 6;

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
      <ChipGroup>
        {suggestions.map((city) => (
          <ChipButton
            key={city}
            label={city}
            tone={city === value ? 'primary' : 'neutral'}
            paddingVertical="$sm"
            onPress={() => onSelect(city)}
          />
        ))}
      </ChipGroup>
    </YStack>
  );
}
