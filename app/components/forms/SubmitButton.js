import { Button } from '../Button';
import { hideToast } from '../Toasts';

/** Hides the toast of an earlier invalid attempt, so that "Not saved yet" never follows a save. */
export function SubmitButton({ onPress, ...props }) {
  function handlePress() {
    hideToast();
    return onPress();
  }

  return <Button onPress={handlePress} {...props} />;
}
