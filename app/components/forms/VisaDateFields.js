import { useWatch } from 'react-hook-form';

import { DateField } from './DateField';
import { FormField } from './FormField';
import { requireDate } from './rules';
import { validateFirstEntryDate, validateVisaExpiry } from '../../domain/route/validation';

/** The fields visaStart, visaExpiry and firstEntryDate of the enclosing FormProvider. */
export function VisaDateFields({ hasExpiry = true, validateStart }) {
  const visaStart = useWatch({ name: 'visaStart' });
  return (
    <>
      <FormField
        component={DateField}
        name="visaStart"
        rules={requireDate(validateStart)}
        label={hasExpiry ? 'Start date' : 'Date granted'}
      />
      {hasExpiry && (
        <>
          <FormField
            component={DateField}
            name="visaExpiry"
            rules={requireDate(validateVisaExpiry)}
            label="Expiry date"
            hint="Copy it from your eVisa or decision letter. A residence card dated 31&nbsp;Dec&nbsp;2024 does not show it."
            initialDate={visaStart}
          />
          <FirstEntryField />
        </>
      )}
    </>
  );
}

export function FirstEntryField() {
  const visaStart = useWatch({ name: 'visaStart' });
  return (
    <FormField
      component={DateField}
      name="firstEntryDate"
      rules={{ validate: validateFirstEntryDate }}
      label="First entry to the UK (optional)"
      hint="Only if this visa was granted abroad. The days before arriving count as days away."
      initialDate={visaStart}
      isClearable
    />
  );
}
