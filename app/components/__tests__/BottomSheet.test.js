import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildApplication } from '../../../test/builders';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

let adapters;

beforeEach(async () => {
  ({ adapters } = await renderApp({ records: [buildApplication()] }));
  await openTab('More');
  await pressButton(/^Settings/);
  jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Sign out');
});

test('dismisses the keyboard when it opens', () => {
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('closes on the back button', async () => {
  await fireEvent(screen.getByLabelText('Sign out?'), 'requestClose');

  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('closes when a notification opens another screen', async () => {
  await act(async () => adapters.notifications.tapNotification('deleted-reminder'));

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});
