import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { FormField } from '../../components/forms/FormField';
import { requireDate } from '../../components/forms/rules';
import { SelectField } from '../../components/forms/SelectField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SUBMISSION_KIND_LABELS } from '../../domain/explanation/applicationStatus';
import { pickLabels } from '../../domain/labels';
import { listSubmissionKinds } from '../../domain/route/submission';
import { validateSubmittedDate } from '../../domain/route/validation';
import { SwitchVisaField } from '../visas/SwitchVisaField';

const DECISION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'refused', label: 'Refused' },
];

/** What was sent and when. A grant has a form of its own, so it needs neither. */
export function SubmissionFields({ plan, isDecided, isGranted }) {
  const kinds = listSubmissionKinds(plan.currentVisa.visaType);
  const submissionKind = useWatch({ name: 'submissionKind' });
  return (
    <>
      {isDecided && (
        <Field label="Decision">
          <FormField component={SegmentedControl} name="decision" options={DECISION_OPTIONS} />
        </Field>
      )}
      {!isGranted && (
        <>
          <FormField
            component={SelectField}
            name="submissionKind"
            label="Applied for"
            optionLabels={pickLabels(SUBMISSION_KIND_LABELS, kinds)}
          />
          {submissionKind === 'switch' && <SwitchVisaField name="submittedVisaType" plan={plan} />}
          <FormField
            component={DateField}
            name="submittedDate"
            rules={requireDate((date) => validateSubmittedDate(date, plan))}
            label="Date submitted"
            hint="The day you sent the online form and paid."
          />
        </>
      )}
    </>
  );
}
