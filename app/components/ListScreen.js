import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { styled, YStack } from 'tamagui';

import { Divider } from './Card';
import { ListCell } from './ListCell';
import { ScreenFrame } from './Screen';
import { Heading } from './Text';
import { SPACE } from '../theme/metrics';

const CONTENT_STYLE = { flexGrow: 1, paddingTop: SPACE.sm, paddingBottom: SPACE.xs };

// FlashList's default would leave an item that is inserted at index 0 above the viewport.
const CONTENT_POSITION = { disabled: true };

const Block = styled(YStack, { paddingHorizontal: '$lg', paddingBottom: '$md', gap: '$md' });

const RowSurface = styled(YStack, {
  marginHorizontal: '$lg',
  paddingHorizontal: '$lg',
  backgroundColor: '$surface',
  variants: {
    isFirst: { true: { borderTopLeftRadius: '$card', borderTopRightRadius: '$card' } },
    isLast: {
      true: {
        marginBottom: '$md',
        borderBottomLeftRadius: '$card',
        borderBottomRightRadius: '$card',
      },
    },
  },
});

const getItemId = (item) => item.id;

/**
 * A Screen whose items are virtualized. Item components are recycled, so they keep no state.
 *
 * @param {object} props Other props go to FlashList, such as keyExtractor and onEndReached.
 * @param {object[]} props.items
 * @param {(item: object, index: number) => React.ReactNode} props.renderItem
 * @param {'cards' | 'rows'} [props.variant] 'rows' joins ListRows into the look of one ListCard.
 * @param {(item: object) => string} [props.getSectionTitle] Groups consecutive items by title.
 * @param {React.ReactNode} [props.header] Scrolls above the items.
 * @param {React.ReactNode} [props.emptyState] Replaces the items when there are none.
 * @param {React.ReactNode} [props.listFooter] Scrolls below the items.
 * @param {React.ReactNode} [props.footer] Fixed below the list, as in Screen.
 */
export function ListScreen({
  items,
  renderItem,
  variant = 'cards',
  getSectionTitle,
  header,
  emptyState,
  listFooter,
  footer,
  refresh,
  ...listProps
}) {
  function renderCell({ item, index }) {
    const title = getSectionTitle?.(item);
    const isOutsideSection = (other) => other === undefined || getSectionTitle?.(other) !== title;
    const isFirst = isOutsideSection(items[index - 1]);
    return (
      <>
        {isFirst && title ? (
          <Heading variant="label" paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$sm">
            {title}
          </Heading>
        ) : null}
        {variant === 'rows' ? (
          <RowSurface isFirst={isFirst} isLast={isOutsideSection(items[index + 1])}>
            {!isFirst && <Divider />}
            {renderItem(item, index)}
          </RowSurface>
        ) : (
          <Block>{renderItem(item, index)}</Block>
        )}
      </>
    );
  }

  return (
    <ScreenFrame footer={footer}>
      <FlashList
        data={items}
        keyExtractor={getItemId}
        renderItem={renderCell}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <Block>{header}</Block> : null}
        ListEmptyComponent={emptyState ? <Block flexGrow={1}>{emptyState}</Block> : null}
        ListFooterComponent={listFooter ? <Block>{listFooter}</Block> : null}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
        {...listProps}
      />
    </ScreenFrame>
  );
}
