import { useForm } from 'react-hook-form';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/forms/FormField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { findTripError } from '../../../domain/absences/trips';
import { TripDateFields } from '../form/TripDateFields';

/** Edits an invalid row of an import. onSave receives it in the form of a trip from parseTrips. */
export function RowCorrectionSheet({ row: { status, message, ...fields }, onSave, onClose }) {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { ...fields, isStillAbroad: false },
  });

  const submitForm = handleSubmit(({ isStillAbroad, ...values }) => {
    const trip = { ...values, returnDate: isStillAbroad ? null : values.returnDate };
    const error = findTripError(trip);
    if (error) return setError('root', { message: error });
    onSave(trip);
    onClose();
  });

  return (
    <BottomSheet
      title={`Fix row ${fields.rowNumber}`}
      footer={<Button label="Update row" onPress={submitForm} />}
      onClose={onClose}
    >
      <Notice role="alert" tone="danger" title={formState.errors.root?.message ?? message} />
      <TripDateFields control={control} />
      <FormField component={TextField} control={control} name="country" label="Country" />
      <FormField component={TextField} control={control} name="reason" label="Reason (optional)" />
    </BottomSheet>
  );
}
