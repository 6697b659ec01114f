import { FormField } from '../../components/forms/FormField';
import { SelectField } from '../../components/forms/SelectField';
import { pickLabels, VISA_TYPE_LABELS } from '../../domain/labels';
import { listSwitchVisaTypes } from '../../domain/route/grants';

export function SwitchVisaField({ name, plan }) {
  return (
    <FormField
      component={SelectField}
      name={name}
      rules={{ required: 'Choose your new visa.' }}
      label="New visa"
      optionLabels={pickLabels(VISA_TYPE_LABELS, listSwitchVisaTypes(plan))}
    />
  );
}
