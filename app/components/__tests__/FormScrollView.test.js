import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';

test.each([
  { name: 'a visible field', top: 150, bottom: 200, expectedCalls: [] },
  { name: 'a covered field', top: 450, bottom: 500, expectedCalls: [[{ y: 142 }]] },
  {
    name: 'a field taller than the viewport',
    top: 300,
    bottom: 900,
    expectedCalls: [[{ y: 210 }]],
  },
])('scrolls as far as $name needs, only on iOS', async ({ top, bottom, expectedCalls }) => {
  const input = { getBoundingClientRect: () => ({ top, bottom }) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView = {
    scrollTop: 10,
    contains: (node) => node === input,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTo: jest.fn(),
  };
  await render(<FormScrollView />);

  await fireEvent(screen.root, 'layout', { currentTarget: scrollView });

  expect(scrollView.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? expectedCalls : []);
});
