import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { VISA_TYPE_DESCRIPTIONS } from './visaTypeDescriptions';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { VisaDateFields } from '../../components/forms/VisaDateFields';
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
  }, showInvalidFormToast);
  const deletion = {
    label: 'Delete visa',
    consequence: 'Its time will stop counting, so your dates may move.',
    onDelete: () => dispatch(deleteEarlierVisa(visa)),
  };

  return (
    <FormScreen form={form} deletion={visa.id && deletion} onSubmit={submitForm}>
      <FormField
        component={SelectField}
        name="visaType"
        rules={{ required: 'Choose the type of visa.' }}
        label="Visa type"
        optionDescriptions={VISA_TYPE_DESCRIPTIONS}
        optionLabels={Object.fromEntries(typeEntries)}
      />
      <VisaDateFields validateStart={(date) => validateEarlierVisaStart(date, visa.id, plan)} />
    </FormScreen>
  );
}
