import { Globe } from '@tamagui/lucide-icons/icons/Globe';

import { IconTile } from '../../components/IconTile';
import { findCountry } from '../../domain/countries';

export function FlagTile({ countryName }) {
  const flag = findCountry(countryName)?.flag;
  return <IconTile tone="neutral" icon={flag ? undefined : Globe} text={flag} />;
}
