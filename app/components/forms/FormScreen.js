import { FormProvider, useFormState } from 'react-hook-form';

import { DeleteButton } from '../DeleteButton';
import { Screen } from '../Screen';
import { FormExitGuard } from './FormExitGuard';
import { SubmitButton } from './SubmitButton';

/**
 * A screen that edits one record, and closes once it is saved.
 *
 * @param {object} props
 * @param {object} props.form The result of useForm, which the FormFields in children use.
 * @param {() => void} props.onSubmit The submit button's handler, from form.handleSubmit.
 * @param {() => void} [props.onSubmitted] As in FormExitGuard.
 * @param {React.ReactNode} [props.notice] Fixed above the submit button.
 * @param {object} [props.deletion] The props of a DeleteButton below the fields.
 */
export function FormScreen({
  form,
  submitLabel = 'Save',
  notice,
  deletion,
  onSubmit,
  onSubmitted,
  children,
}) {
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const footer = (
    <>
      {notice}
      <SubmitButton
        label={submitLabel}
        isBusy={isSubmitting || isSubmitSuccessful}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      {deletion && <DeleteButton {...deletion} />}
      <FormExitGuard control={form.control} onSubmitted={onSubmitted} />
    </Screen>
  );
}
