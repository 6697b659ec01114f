import { useNavigation, useRoute } from '@react-navigation/native';
import { ChevronDown } from '@tamagui/lucide-icons/icons/ChevronDown';
import { useEffect } from 'react';

import { PickerField } from '../../../components/forms/PickerField';
import { findCountry } from '../../../domain/countries';

/** Opens CountryScreen, which returns its choice in the route's `country` parameter. */
export function CountryField({ value, error, onChange }) {
  const navigation = useNavigation();
  const { country } = useRoute().params;

  useEffect(() => {
    if (country) onChange(country);
  }, [country, onChange]);

  return (
    <PickerField
      label="Country"
      icon={ChevronDown}
      text={[findCountry(value)?.flag, value].filter(Boolean).join(' ')}
      placeholder="Choose country"
      error={error}
      onPress={() => navigation.navigate('TripCountry')}
    />
  );
}
