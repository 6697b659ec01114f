import { FileUp } from '@tamagui/lucide-icons/icons/FileUp';
import { useWatch } from 'react-hook-form';

import { ImportProgress } from './ImportProgress';
import { useImportTask } from './useImportTask';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormField } from '../../../components/forms/FormField';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/Screen';
import { Heading, Text } from '../../../components/Text';
import { assertSize } from '../../../domain/tripImport/limits';
import { readTripFile } from '../../../domain/tripImport/readTripFile';
import { useAdapters } from '../../../hooks/useAdapters';

export function ImportSourceForm({ control, onLoad }) {
  const { files, pickers } = useAdapters();
  const pastedText = useWatch({ control, name: 'pastedText' });

  const fileImport = useImportTask(async (loadSource) => {
    // Android's providers report CSV under many types, so the picker allows every type.
    const [file] = await pickers.pickDocuments();
    if (!file) return;
    try {
      assertSize(file.sizeBytes);
      await loadSource(file.fileName, async () => readTripFile(await files.readBytes(file.uri)));
    } finally {
      await files.deleteFile(file.uri);
    }
  }, onLoad);
  const textImport = useImportTask(
    (loadSource) => loadSource('Pasted text', () => [{ name: '', text: pastedText }]),
    onLoad,
  );
  const runningImport = [fileImport, textImport].find(({ progress }) => progress);

  const footer = runningImport ? (
    <ImportProgress task={runningImport} />
  ) : (
    <>
      <ErrorNotice error={textImport.error} />
      <Button label="Preview trips" disabled={!pastedText.trim()} onPress={textImport.startTask} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card gap="$md">
        <Heading>Bring in your travel history</Heading>
        <Text color="$muted">
          Each row needs the day you left and the day you came back. We count the days again, and
          you check every trip before it is saved.
        </Text>
        <Button
          variant="soft"
          icon={FileUp}
          label="Choose a file"
          disabled={textImport.isRunning}
          isBusy={fileImport.isRunning}
          onPress={fileImport.startTask}
        />
        <Text variant="caption" textAlign="center">
          Excel (.xlsx) or CSV, up to 2 MB
        </Text>
        <ErrorNotice error={fileImport.error} />
      </Card>
      <FormField
        component={TextField}
        control={control}
        name="pastedText"
        label="Or paste your trips"
        hint="Copy cells from a spreadsheet, or write one trip on each line."
        placeholder="11 Apr 2025 to 20 Apr 2025, Spain"
        autoCorrect={false}
        multiline
      />
    </Screen>
  );
}
