import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Notice } from '../Notice';

beforeEach(() => jest.clearAllMocks());

test('announces an alert to screen readers', async () => {
  await renderComponent(<Notice role="alert" title="Not saved" text="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved\nTry again.');
});

test('does not announce a notice without the alert role', async () => {
  await renderComponent(<Notice text="Rules change." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
