import { BadgeCheck } from '@tamagui/lucide-icons/icons/BadgeCheck';
import { Building2 } from '@tamagui/lucide-icons/icons/Building2';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';
import { YStack } from 'tamagui';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { groupBy } from '../../domain/collections';
import { getLicenceWarning } from '../../domain/directory/sponsors';

export function SponsorCard({ sponsor }) {
  const warning = getLicenceWarning(sponsor.licences);
  const licencesByRating = groupBy(sponsor.licences, (licence) => licence.rating);
  return (
    <Card paddingTop="$xs" gap={0}>
      <ListRow icon={Building2} tone="info" title={sponsor.name} subtitle={sponsor.town} />
      <YStack gap="$sm">
        {[...licencesByRating].map(([rating, licences]) => (
          <ChipGroup key={rating}>
            <Chip
              icon={rating === 'A' ? BadgeCheck : TriangleAlert}
              tone={rating === 'A' ? 'primary' : 'warning'}
              label={`Licensed: ${rating} rating`}
            />
            {licences.map(({ route }) => (
              <Chip key={route} tone="neutral" label={route} />
            ))}
          </ChipGroup>
        ))}
        {warning && (
          <Text variant="caption" color="$warning">
            {warning}
          </Text>
        )}
      </YStack>
    </Card>
  );
}
