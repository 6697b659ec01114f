import { BadgeCheck } from '@tamagui/lucide-icons/icons/BadgeCheck';
import { Mail } from '@tamagui/lucide-icons/icons/Mail';
import { Phone } from '@tamagui/lucide-icons/icons/Phone';
import { Scale } from '@tamagui/lucide-icons/icons/Scale';
import { XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SavableRow } from '../../components/SavableRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const BUTTON_STYLE = { flexGrow: 1, minWidth: '45%' };

/** item is a solicitor's saved_item form. A saved copy does not know if it is still approved. */
export function SolicitorCard({ item, isApproved = false }) {
  const { title, tags, phone, email } = item;
  const openUrl = useOpenUrl();
  return (
    <Card gap="$md">
      <SavableRow item={item} icon={Scale} />
      <ChipGroup>
        {isApproved && <Chip icon={BadgeCheck} label="Approved" />}
        {tags.map((specialty, index) => (
          <Chip key={index} tone="neutral" label={specialty} />
        ))}
      </ChipGroup>
      {(phone || email) && (
        <XStack flexWrap="wrap" gap="$sm">
          {phone && (
            <Button
              variant="soft"
              icon={Phone}
              label="Call"
              aria-label={`Call ${title}`}
              style={BUTTON_STYLE}
              onPress={() => openUrl(toTelUrl(phone))}
            />
          )}
          {email && (
            <Button
              variant="soft"
              icon={Mail}
              label="E-mail"
              aria-label={`E-mail ${title}`}
              style={BUTTON_STYLE}
              onPress={() => openUrl(toMailtoUrl(email))}
            />
          )}
        </XStack>
      )}
    </Card>
  );
}

/** Drops the trunk prefix of a number such as +44 (0)113 496 0001. */
function toTelUrl(phone) {
  return `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;
}

function toMailtoUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
