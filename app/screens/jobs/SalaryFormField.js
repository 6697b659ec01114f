import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { parseAnnualSalary } from '../../domain/directory/jobs';

const SALARY_RULES = {
  validate: (text) =>
    !text.trim() || parseAnnualSalary(text) !== null || 'Enter the pay for a year, such as 42000.',
};

/** An optional annual salary. The form's value is text for parseAnnualSalary. */
export function SalaryFormField(props) {
  return (
    <FormField
      component={TextField}
      rules={SALARY_RULES}
      inputMode="numeric"
      leading={<Text color="$muted">£</Text>}
      {...props}
    />
  );
}
