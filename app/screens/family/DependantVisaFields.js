import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { requireDate } from '../../components/forms/rules';
import { SelectField } from '../../components/forms/SelectField';
import { FirstEntryField } from '../../components/forms/VisaDateFields';
import { Notice } from '../../components/Notice';
import { validateDependantVisaExpiry } from '../../domain/family/dependantForm';
import { findPassportNotice } from '../../domain/family/dependantNotices';
import { VISA_TYPE_LABELS } from '../../domain/labels';
import { validateResidenceStartDate, validateVisaStart } from '../../domain/route/validation';
import { hasExpiry } from '../../domain/route/visas';
import { VISA_TYPE_DESCRIPTIONS } from '../visas/visaTypeDescriptions';

const { dependant, skilled_worker: skilledWorker, ...OTHER_LABELS } = VISA_TYPE_LABELS;
const TYPE_LABELS = {
  dependant: `${dependant} on my visa`,
  skilled_worker: `${skilledWorker}, with their own sponsor`,
  ...OTHER_LABELS,
};

export function DependantVisaFields({ goal, today }) {
  const values = useWatch();
  const { relationship, visaType, visaStart } = values;
  const isTemporary = hasExpiry(visaType);
  const hasOwnPeriod = relationship === 'partner' && visaType !== 'citizenship';
  const passportNotice = findPassportNotice(values, today);

  return (
    <>
      <FormField
        component={SelectField}
        name="visaType"
        label="Visa type"
        optionLabels={TYPE_LABELS}
        optionDescriptions={VISA_TYPE_DESCRIPTIONS}
      />
      {hasOwnPeriod && (
        <FormField
          component={DateField}
          name="visaStart"
          rules={requireDate((date, answers) => validateVisaStart(date, answers, today))}
          label={isTemporary ? 'Visa start' : 'Date granted'}
          hint={
            isTemporary && 'If they have extended it with no gap, use the start of the first one.'
          }
        />
      )}
      {isTemporary && (
        <FormField
          component={DateField}
          name="visaExpiry"
          rules={requireDate((date, answers) => validateDependantVisaExpiry(date, answers, today))}
          label="Visa expiry"
        />
      )}
      {passportNotice && <Notice {...passportNotice} />}
      {hasOwnPeriod && isTemporary && <FirstEntryField />}
      {hasOwnPeriod && goal === 'citizenship' && (
        <FormField
          component={DateField}
          name="residenceStartDate"
          rules={requireDate(validateResidenceStartDate)}
          label="When did they come to live in the UK?"
          hint="On any visa. This decides their citizenship date."
          initialDate={visaStart}
        />
      )}
    </>
  );
}
