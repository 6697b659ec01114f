import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { CvFileField, validateCvFile } from './CvFileField';
import { CvTextField } from './CvTextField';
import { JobField } from './JobField';
import { RequestButton } from './RequestButton';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { FormField } from '../../components/forms/FormField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Heading, Text } from '../../components/Text';
import { toJobFields } from '../../domain/cv/cvDocs';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { analyseCv } from '../../store/cv/thunks';

const CV_INPUTS = [
  { value: 'file', label: 'Upload a file' },
  { value: 'text', label: 'Paste text' },
];
const FILE_ERROR_CODES = [
  'cv_corrupt',
  'cv_encrypted',
  'cv_file_too_long',
  'cv_no_text',
  'cv_too_complex',
  'cv_unsupported_type',
];
const PASTE_FIELD_ROW_COUNT = 6;

/** Starts with the CV of the latest of cvDocs, including the user's corrections. */
export function AnalysisForm({ header, job, cvDocs }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const previousFile = cvDocs.find((cvDoc) => cvDoc.fileName);
  const previousText = cvDocs[0] === previousFile ? '' : cvDocs[0].sourceText;
  const [cvInput, setCvInput] = useState(previousText ? 'text' : 'file');
  const { control, getValues, reset, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { file: null, sourceText: previousText, advertText: '' },
  });

  const analysis = useCancellableAction(async (signal) => {
    if (!(await trigger())) return;
    const values = getValues();
    const source = cvInput === 'file' ? (values.file ?? previousFile) : values;
    const { uri: fileUri, fileName = null, pageCount = null, sourceText } = source;
    const fields = {
      fileUri,
      fileName,
      pageCount,
      sourceText,
      ...toJobFields(job, values.advertText),
    };
    const cvDoc = await dispatch(analyseCv(fields, signal));
    reset({ ...values, file: null });
    navigation.navigate('CvResult', { cvDocId: cvDoc.id });
  });

  const pasteRecovery = {
    actionLabel: 'Paste the text instead',
    onPress: () => setCvInput('text'),
  };
  const isFileError = FILE_ERROR_CODES.includes(analysis.error?.code);
  const footer = (
    <RequestButton
      action={isFileError && cvInput === 'text' ? { ...analysis, error: null } : analysis}
      label="Analyse"
      busyLabel="Analysing"
      recovery={isFileError ? pasteRecovery : null}
    />
  );

  return (
    <Screen footer={footer}>
      {header}
      <Heading>Your CV</Heading>
      <SegmentedControl options={CV_INPUTS} value={cvInput} onChange={setCvInput} />
      {cvInput === 'file' ? (
        <FormField
          component={CvFileField}
          control={control}
          name="file"
          rules={{ validate: (file) => validateCvFile(file ?? previousFile) }}
          previousFile={previousFile}
        />
      ) : (
        <CvTextField
          control={control}
          name="sourceText"
          label="Text of your CV"
          requiredMessage="Paste the text of your CV."
          rows={PASTE_FIELD_ROW_COUNT}
        />
      )}
      <Text variant="caption">Your CV stays on this phone until you tap Analyse.</Text>
      <Heading marginTop="$sm">The job</Heading>
      <JobField job={job} />
      {!job?.description && (
        <CvTextField
          control={control}
          name="advertText"
          label={job ? 'Paste the advert' : 'Or paste an advert'}
          placeholder="Start with the job title"
          requiredMessage={job ? 'Paste the advert.' : 'Choose a job or paste an advert.'}
          rows={PASTE_FIELD_ROW_COUNT}
        />
      )}
      <FormExitGuard control={control} />
    </Screen>
  );
}
