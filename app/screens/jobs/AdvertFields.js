import { SalaryFormField } from './SalaryFormField';
import { FormField } from '../../components/forms/FormField';
import { limitLength, requireText } from '../../components/forms/rules';
import { TextField } from '../../components/forms/TextField';
import { parseAnnualSalary, parseWebUrl } from '../../domain/directory/jobs';

const RULES = {
  title: requireText('Enter the job title.', 200),
  employer: requireText('Enter the employer’s name.', 200),
  city: limitLength(200),
  applyUrl: {
    ...limitLength(2000 - 'https://'.length),
    validate: (text) =>
      !text.trim() || parseWebUrl(text) !== null || 'Enter a web address, such as example.com/job.',
  },
  description: limitLength(50_000),
};

export function toAdvertValues({ title, employer, city, salaryMin, applyUrl, description }) {
  return {
    title,
    employer,
    city,
    salaryMin: String(salaryMin ?? ''),
    applyUrl: applyUrl ?? '',
    description,
  };
}

export function fromAdvertValues({ title, employer, city, salaryMin, applyUrl, description }) {
  return {
    title: title.trim(),
    employer: employer.trim(),
    city: city.trim(),
    salaryMin: parseAnnualSalary(salaryMin),
    applyUrl: parseWebUrl(applyUrl),
    description: description.trim(),
  };
}

/** The details of a job found elsewhere, in the enclosing FormProvider. */
export function AdvertFields() {
  const bindField = (name) => ({ component: TextField, name, rules: RULES[name] });
  return (
    <>
      <FormField {...bindField('title')} label="Job title" autoCapitalize="words" />
      <FormField {...bindField('employer')} label="Employer" autoCapitalize="words" />
      <FormField {...bindField('city')} label="Town or city (optional)" autoCapitalize="words" />
      <SalaryFormField name="salaryMin" label="Yearly salary (optional)" />
      <FormField
        {...bindField('applyUrl')}
        label="Link (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...bindField('description')}
        label="Advert text (optional)"
        placeholder="Paste the advert to keep a copy"
        multiline
      />
    </>
  );
}
