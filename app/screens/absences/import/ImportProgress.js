import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

/** Takes the result of useImportTask while it is running. */
export function ImportProgress({ task: { progress, cancelAction } }) {
  return (
    <>
      <Text aria-live="polite" variant="caption" textAlign="center">
        {progress.label}
      </Text>
      <ProgressBar {...progress} />
      <Button variant="soft" label="Cancel" onPress={cancelAction} />
    </>
  );
}
