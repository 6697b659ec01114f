import { CvFileField, validateCvFile } from './CvFileField';
import { CvTextField } from './CvTextField';
import { JobField } from './JobField';
import { RequestButton } from './RequestButton';
import { useAnalysisForm } from './useAnalysisForm';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { FormField } from '../../components/forms/FormField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Heading, Text } from '../../components/Text';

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

export function AnalysisForm({ header, job }) {
  const { control, cvInput, setCvInput, previousFile, analysis } = useAnalysisForm(job);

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
