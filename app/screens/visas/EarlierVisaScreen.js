import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { FormField } from '../../components/forms/FormField';
import { SelectField } from '../../components/forms/SelectField';
import { VisaDateFields } from '../../components/forms/VisaDateFields';
import { Screen } from '../../components/Screen';
import { VISA_TYPE_LABELS } from '../../domain/labels';
import { validateEarlierVisaStart } from '../../domain/route/validation';
import { hasExpiry } from '../../domain/route/visas';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { deleteEarlierVisa, saveEarlierVisa } from '../../store/route/visaThunks';

const NEW_VISA = {
  type: 'visa',
  visaType: null,
  startDate: null,
  expiryDate: null,
  firstEntryDate: null,
  appliedBeforeExpiry: null,
};

/** Edits the visa visaId, or adds one. */
export function EarlierVisaScreen({ route, plan }) {
  const { record, isDeleted } = useEditedRecord('visa', route.params?.visaId);
  return isDeleted ? null : <EarlierVisaForm visa={record ?? NEW_VISA} plan={plan} />;
}

function EarlierVisaForm({ visa, plan }) {
  const dispatch = useDispatch();
  const { visaType, startDate, expiryDate, firstEntryDate } = visa;
  const form = useForm({
    defaultValues: { visaType, visaStart: startDate, visaExpiry: expiryDate, firstEntryDate },
  });
  const typeEntries = Object.entries(VISA_TYPE_LABELS).filter(
    ([type]) => hasExpiry(type) || type === visaType,
  );

  const submitForm = form.handleSubmit(({ visaStart, visaExpiry, ...values }) => {
    dispatch(saveEarlierVisa({ ...visa, ...values, startDate: visaStart, expiryDate: visaExpiry }));
  });

  return (
    <Screen footer={<Button label="Save" onPress={submitForm} />}>
      <FormProvider {...form}>
        <FormField
          component={SelectField}
          name="visaType"
          rules={{ required: 'Choose the type of visa.' }}
          label="Visa type"
          hint="“Other work” is Global Talent, Innovator Founder, Scale-up, Minister of Religion, Sportsperson, Overseas Business Representative, or Tier 1 except Graduate Entrepreneur. For any other work visa, choose “Other”."
          optionLabels={Object.fromEntries(typeEntries)}
        />
        <VisaDateFields validateStart={(date) => validateEarlierVisaStart(date, visa.id, plan)} />
      </FormProvider>
      {visa.id && (
        <DeleteButton
          label="Delete visa"
          consequence="Its time will stop counting, so your dates may move."
          onDelete={() => dispatch(deleteEarlierVisa(visa))}
        />
      )}
      <FormExitGuard control={form.control} />
    </Screen>
  );
}
