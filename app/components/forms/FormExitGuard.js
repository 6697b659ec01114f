import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useAutoClose } from '../../hooks/useAutoClose';
import { ConfirmSheet } from '../ConfirmSheet';

/**
 * Asks before a form's screen closes with edits. Once the form is submitted, it closes the screen,
 * or calls the optional onSubmitted to navigate elsewhere.
 */
export function FormExitGuard({ control, onSubmitted }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));
  useAutoClose(isSubmitSuccessful, onSubmitted);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      text="You have not saved what you entered."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
