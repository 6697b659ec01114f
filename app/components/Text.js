import { styled, Text as TamaguiText } from 'tamagui';

import { TEXT_VARIANTS } from '../theme/typography';

export const Text = styled(TamaguiText, {
  color: '$text',
  textAlign: 'left',
  variants: { variant: TEXT_VARIANTS },
  defaultVariants: { variant: 'body' },
});

export function Heading({ variant = 'heading', ...props }) {
  return (
    <Text role="heading" aria-level={variant === 'title' ? 1 : 2} variant={variant} {...props} />
  );
}
