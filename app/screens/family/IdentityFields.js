import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { requireDate, requireText } from '../../components/forms/rules';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { validatePassportNumber } from '../../domain/family/dependantForm';
import { RELATIONSHIP_LABELS } from '../../domain/family/dependants';
import { validatePastDate } from '../../domain/route/validation';

const NAME_RULES = requireText('Enter their name.', 200);

export function IdentityFields({ today }) {
  return (
    <>
      <FormField
        component={TextField}
        name="name"
        rules={NAME_RULES}
        label="Name"
        placeholder="As in their passport"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        component={SelectField}
        name="relationship"
        rules={{ required: 'Choose how you are related.' }}
        label="Relationship"
        optionLabels={RELATIONSHIP_LABELS}
      />
      <FormField
        component={DateField}
        name="dob"
        rules={requireDate((date) => validatePastDate(date, today))}
        label="Date of birth"
      />
      <FormField
        component={TextField}
        name="passportNumber"
        rules={{ validate: validatePassportNumber }}
        label="Passport number"
        hint="Stored encrypted. Lists show only the last 4 characters."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        component={DateField}
        name="passportExpiry"
        rules={requireDate()}
        label="Passport expiry"
      />
    </>
  );
}
