import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { TextEditor } from './TextEditor';
import { Button } from '../../components/Button';
import { saveRecord } from '../../store/records/thunks';

export function CvDraftEditScreen({ cvDoc }) {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { generatedText: cvDoc.generatedText },
  });
  const submitForm = handleSubmit((values) => dispatch(saveRecord({ ...cvDoc, ...values })));

  return (
    <TextEditor
      control={control}
      name="generatedText"
      label="Your tailored CV"
      hint="For a heading, use capitals after an empty line."
      requiredMessage="The draft cannot be empty."
      footer={<Button label="Save" onPress={submitForm} />}
    />
  );
}
