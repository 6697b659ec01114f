import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { SubmissionFields } from './SubmissionFields';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { FormField } from '../../components/forms/FormField';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { STATUS_LABELS } from '../../domain/explanation/applicationStatus';
import { getNextSubmissionKind, isSent, toStatusFields } from '../../domain/route/submission';
import { updateApplication } from '../../store/route/thunks';

const DESCRIPTIONS = {
  planning: 'Working out my dates',
  preparing: 'Gathering my documents',
  submitted: 'Sent and paid for',
  decided: 'The Home Office has replied',
};
const OPTIONS = Object.entries(DESCRIPTIONS).map(([value, description]) => ({
  value,
  title: STATUS_LABELS[value],
  description,
}));

/** Moves the application between its statuses. The `status` parameter preselects one. */
export function ApplicationStatusScreen({ navigation, route, plan }) {
  const dispatch = useDispatch();
  const { application } = plan;
  const form = useForm({
    defaultValues: {
      status: route.params?.status ?? application.status,
      decision: application.status === 'decided' ? 'refused' : 'granted',
      submissionKind: application.submissionKind ?? getNextSubmissionKind(plan),
      submittedDate: application.submittedDate,
      submittedVisaType: application.submittedVisaType,
      refusedSettlementDate: application.refusedSettlementDate,
    },
  });
  const { status, decision, submissionKind } = useWatch({ control: form.control });
  const isGranted = status === 'decided' && decision === 'granted';

  const submitForm = form.handleSubmit((values) => {
    dispatch(updateApplication(toStatusFields(values)));
  }, showInvalidFormToast);
  const footer = isGranted ? (
    <Button
      label="Continue"
      onPress={() => navigation.replace('Grant', { kind: submissionKind })}
    />
  ) : (
    <Button label="Save" onPress={submitForm} />
  );

  return (
    <Screen footer={footer}>
      <ScreenTitle title="How far have you got?" />
      <FormProvider {...form}>
        <FormField component={ChoiceField} name="status" label="Status" options={OPTIONS} />
        {isSent(status) && (
          <SubmissionFields plan={plan} isDecided={status === 'decided'} isGranted={isGranted} />
        )}
        {application.refusedSettlementDate && status !== 'decided' && (
          <FormField
            component={DateField}
            name="refusedSettlementDate"
            label="Refused settlement application, sent on"
            hint="A refusal ends a one-off chance. Clear this if it was a mistake or was overturned."
            isClearable
          />
        )}
      </FormProvider>
      {!isGranted && <FormExitGuard control={form.control} />}
    </Screen>
  );
}
