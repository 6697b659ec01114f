import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { ScreenTitle } from '../../components/ScreenTitle';
import {
  validateFirstEntryDate,
  validateVisaExpiry,
  validateVisaStart,
} from '../../domain/route/validation';
import { hasExpiry } from '../../domain/route/visas';
import { selectToday } from '../../store/device/slice';

export function VisaDatesPage() {
  const today = useSelector(selectToday);
  const [visaType, visaStart] = useWatch({ name: ['visaType', 'visaStart'] });
  const startRules = {
    required: 'Choose the date.',
    validate: (date, answers) => validateVisaStart(date, answers, today),
  };

  if (!hasExpiry(visaType)) {
    return (
      <>
        <ScreenTitle title="When was it granted?" subtitle="This status has no expiry date." />
        <FormField component={DateField} name="visaStart" rules={startRules} label="Date granted" />
      </>
    );
  }
  return (
    <>
      <ScreenTitle
        title="What are your visa dates?"
        subtitle="Use your current visa. You can add earlier visas afterwards."
      />
      <FormField component={DateField} name="visaStart" rules={startRules} label="Start date" />
      <FormField
        component={DateField}
        name="visaExpiry"
        rules={{ required: 'Choose the date.', validate: validateVisaExpiry }}
        label="Expiry date"
        hint="Copy it from your eVisa. A residence card dated 31 Dec 2024 does not show it."
      />
      <FormField
        component={DateField}
        name="firstEntryDate"
        rules={{ validate: validateFirstEntryDate }}
        label="First entry to the UK (optional)"
        hint="Only if you got this visa while abroad. The days before you arrived count as days away."
        initialDate={visaStart}
        isClearable
      />
    </>
  );
}
