import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { RequestButton } from './RequestButton';
import { TextEditor } from './TextEditor';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { analyseCv } from '../../store/cv/thunks';

export function CvSourceScreen({ cvDoc }) {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { sourceText: cvDoc.sourceText } });
  const analysis = useCancellableAction((signal) =>
    handleSubmit((values) => dispatch(analyseCv({ ...cvDoc, ...values }, signal)))(),
  );

  return (
    <TextEditor
      control={control}
      name="sourceText"
      label="The text we read"
      requiredMessage="Enter the text of your CV."
      footer={<RequestButton action={analysis} label="Analyse again" busyLabel="Analysing" />}
    />
  );
}
