import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { SubmissionFields } from './SubmissionFields';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { listOptions } from '../../components/forms/listOptions';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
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
const OPTIONS = listOptions(STATUS_LABELS, DESCRIPTIONS);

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
    // A grant is saved by its own form.
    if (!isGranted) dispatch(updateApplication(toStatusFields(values)));
  }, showInvalidFormToast);
  const openGrant = () => navigation.replace('Grant', { kind: submissionKind });

  return (
    <FormScreen
      form={form}
      submitLabel={isGranted ? 'Continue' : 'Save'}
      onSubmit={submitForm}
      onSubmitted={isGranted ? openGrant : undefined}
    >
      <ScreenTitle title="What stage are you at?" />
      <FormField component={ChoiceField} name="status" label="Status" options={OPTIONS} />
      {isSent(status) && (
        <SubmissionFields plan={plan} isDecided={status === 'decided'} isGranted={isGranted} />
      )}
      {application.refusedSettlementDate && status !== 'decided' && (
        <FormField
          component={DateField}
          name="refusedSettlementDate"
          label="Date you sent the refused settlement application"
          hint="Some paths give you only one chance to apply, and a refusal uses it. Clear this date if it is a mistake or the decision was changed."
          isClearable
        />
      )}
    </FormScreen>
  );
}
