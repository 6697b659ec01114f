import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { ListScreen } from '../ListScreen';
import { Text } from '../Text';

function renderList({ itemCount, ...props }) {
  const items = Array.from({ length: itemCount }, (_, index) => ({ id: `item-${index}`, index }));
  return renderComponent(
    <ListScreen items={items} renderItem={(item) => <Text>{item.id}</Text>} {...props} />,
  );
}

test('mounts only the items near the viewport', async () => {
  await renderList({ itemCount: 5000 });

  expect(screen.getByText('item-0')).toBeOnTheScreen();
  expect(screen.queryByText('item-100')).toBeNull();
});

test('shows each section title once', async () => {
  const getSectionTitle = ({ index }) => (index < 2 ? 'First' : 'Second');

  await renderList({ itemCount: 4, variant: 'rows', getSectionTitle });

  expect(screen.getAllByText(/First|Second/)).toHaveLength(2);
});

test('shows emptyState when there are no items', async () => {
  await renderList({ itemCount: 0, emptyState: <Text>Nothing yet</Text> });

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});
