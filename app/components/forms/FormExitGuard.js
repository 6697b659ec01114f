import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmSheet } from '../ConfirmSheet';

/** Closes a form's screen once the form is submitted, and asks before closing it with edits. */
export function FormExitGuard({ control }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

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
