import { useWatch } from 'react-hook-form';

import { GapField } from './GapField';
import { SwitchVisaField } from './SwitchVisaField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormField } from '../../components/forms/FormField';
import { VisaDateFields } from '../../components/forms/VisaDateFields';
import { SUBMISSION_KIND_LABELS } from '../../domain/explanation/applicationStatus';
import { getGrantedVisaType, hasGapBefore } from '../../domain/route/grants';
import { listSubmissionKinds } from '../../domain/route/submission';
import { validateGrantStart } from '../../domain/route/validation';
import { hasExpiry } from '../../domain/route/visas';

// `required` would also refuse false.
const GAP_RULES = { validate: (answer) => answer !== null || 'Choose Yes or No.' };

export function GrantFields({ plan }) {
  const { currentVisa } = plan;
  const grant = useWatch();
  const visaType = getGrantedVisaType(grant, currentVisa);
  const kindOptions = listSubmissionKinds(currentVisa.visaType).map((value) => ({
    value,
    title: SUBMISSION_KIND_LABELS[value],
  }));

  return (
    <>
      <FormField component={ChoiceField} name="kind" label="Granted" options={kindOptions} />
      {grant.kind === 'switch' && <SwitchVisaField name="visaType" plan={plan} />}
      <VisaDateFields
        hasExpiry={hasExpiry(visaType)}
        validateStart={(date) => validateGrantStart(date, visaType, plan)}
      />
      {hasGapBefore(grant.visaStart, currentVisa) && (
        <FormField
          component={GapField}
          name="appliedBeforeExpiry"
          rules={GAP_RULES}
          expiryDate={currentVisa.expiryDate}
        />
      )}
    </>
  );
}
