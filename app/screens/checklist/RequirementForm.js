import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { RequirementFiles } from './RequirementFiles';
import { useRequirementHelp } from './useRequirementHelp';
import { Card } from '../../components/Card';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { limitLength, requireText } from '../../components/forms/rules';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { SourceLink } from '../../components/SourceLink';
import { Heading, Text } from '../../components/Text';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { CATEGORY_LABELS } from '../../domain/labels';
import { selectPersonName } from '../../store/attachments/documentSelectors';
import { deleteRecord, saveRecord } from '../../store/records/thunks';

const TITLE_RULES = requireText('Enter a name for this item.', 200);
const NOTES_RULES = limitLength(5000);

export function RequirementForm({ requirement }) {
  const { id, key, title, category, notes } = requirement;
  const dispatch = useDispatch();
  const { help, fee } = useRequirementHelp(requirement);
  const personName = useSelector((state) => selectPersonName(state, requirement));
  const form = useForm({ defaultValues: { title, category, notes } });

  const submitForm = form.handleSubmit((values) => {
    dispatch(
      saveRecord({
        ...requirement,
        ...values,
        title: values.title.trim(),
        notes: values.notes.trim(),
      }),
    );
  });
  const deletion = {
    label: 'Delete item',
    consequence:
      'Its notes are deleted too, and you cannot undo this. Any files stay in Documents.',
    onDelete: () => dispatch(deleteRecord(requirement)),
  };

  return (
    <FormScreen form={form} deletion={id && !key && deletion} onSubmit={submitForm}>
      {key ? (
        <Card>
          <Heading>{formatRequirementLabel(requirement, personName)}</Heading>
          <Text color="$muted">{help}</Text>
          {fee && <SourceLink source={fee} textAlign="left" />}
        </Card>
      ) : (
        <>
          <FormField
            component={TextField}
            name="title"
            rules={TITLE_RULES}
            label="Name"
            hint="For example, TB test certificate."
          />
          <FormField
            component={SelectField}
            name="category"
            label="Group"
            optionLabels={CATEGORY_LABELS}
          />
        </>
      )}
      {id && <RequirementFiles requirement={requirement} />}
      <FormField
        component={TextField}
        name="notes"
        rules={NOTES_RULES}
        label="Notes"
        placeholder="Reference numbers, who to ask, what is left to do"
        multiline
      />
    </FormScreen>
  );
}
