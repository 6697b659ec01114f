import { Children, Fragment } from 'react';
import { styled, YStack } from 'tamagui';

import { CARD_SHADOW } from '../theme/metrics';

export const Card = styled(YStack, {
  padding: '$lg',
  gap: '$sm',
  borderRadius: '$card',
  backgroundColor: '$surface',
  boxShadow: CARD_SHADOW,
});

export const Divider = styled(YStack, { height: 1, backgroundColor: '$border' });

/** A card of rows with a divider between them. */
export function ListCard({ children, ...props }) {
  return (
    <Card paddingVertical={0} gap={0} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
