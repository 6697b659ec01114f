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

/** A card of rows with a divider between them. Renders nothing without a row. */
export function ListCard({ children, ...props }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card paddingVertical={0} gap={0} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
