import { useState } from 'react';

import { BottomSheet } from '../../app/components/BottomSheet';
import { Button } from '../../app/components/Button';
import { TextField } from '../../app/components/forms/TextField';
import { isValidDate } from '../../app/domain/dates';

/** A typed date in place of the native picker, which can only produce dates that exist. */
export function DatePicker({ title, initialDate, onConfirm, onCancel }) {
  const [text, setText] = useState(initialDate);
  const [error, setError] = useState();

  function confirmDate() {
    if (isValidDate(text)) onConfirm(text);
    else setError('Enter a date that exists, like 2029-01-10.');
  }

  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={confirmDate} />}
      onClose={onCancel}
    >
      <TextField
        label="Date (YYYY-MM-DD)"
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={confirmDate}
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
