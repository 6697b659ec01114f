import { Globe } from '@tamagui/lucide-icons/icons/Globe';

import { IconTile } from '../../components/IconTile';
import { findCountry } from '../../domain/countries';

export function FlagTile({ countryName }) {
  const flag = findCountry(countryName)?.flag;
  if (!flag) return <IconTile tone="neutral" icon={Globe} />;
  return <IconTile tone="neutral" text={flag} textVariant="heading" />;
}
