import { Globe } from '@tamagui/lucide-icons/icons/Globe';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { findCountry } from '../../domain/countries';

export function FlagTile({ countryName }) {
  const flag = findCountry(countryName)?.flag;
  if (!flag) return <IconTile tone="neutral" icon={Globe} />;
  const flagText = (
    <Text variant="heading" maxFontSizeMultiplier={1.2}>
      {flag}
    </Text>
  );
  return <IconTile tone="neutral" text={flagText} />;
}
