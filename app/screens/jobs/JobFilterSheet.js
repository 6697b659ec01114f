import { useForm } from 'react-hook-form';

import { SalaryFormField } from './SalaryFormField';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CityField } from '../../components/forms/CityField';
import { FormField } from '../../components/forms/FormField';
import { SwitchField } from '../../components/forms/SwitchField';
import { parseAnnualSalary } from '../../domain/directory/jobs';

export function JobFilterSheet({ filters, onApply, onClear, onClose }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { ...filters, minSalary: String(filters.minSalary ?? '') },
  });
  const submitForm = handleSubmit(({ city, minSalary, licensedOnly }) =>
    onApply({ city: city.trim(), minSalary: parseAnnualSalary(minSalary), licensedOnly }),
  );

  return (
    <BottomSheet
      title="Filter jobs"
      onClose={onClose}
      footer={
        <>
          <Button label="Show jobs" onPress={submitForm} />
          <Button variant="text" label="Clear filters" onPress={onClear} />
        </>
      }
    >
      <FormField component={CityField} control={control} name="city" listing="jobs" />
      <SalaryFormField
        control={control}
        name="minSalary"
        label="Lowest yearly salary"
        placeholder="Any"
        hint="Hides jobs whose salary is unknown."
      />
      <FormField
        component={SwitchField}
        control={control}
        name="licensedOnly"
        label="Licensed sponsors only"
        hint="Employers on the Home Office register"
      />
    </BottomSheet>
  );
}
