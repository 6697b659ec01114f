import { Platform, ScrollView, TextInput } from 'react-native';

import { SPACE } from '../theme/metrics';

/** Leaves space for the hint or error below a field. */
const INPUT_MARGIN = SPACE.xxl;

/** Keeps the focused field in view when the keyboard shrinks it, as Android does natively. */
export function FormScrollView(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
      {...props}
    />
  );
}

function scrollToFocusedInput({ currentTarget: scrollView }) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollView.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
  // The top of a field that is taller than the viewport stays visible.
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
}
