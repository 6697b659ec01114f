import { YStack } from 'tamagui';

import { CvTextField } from './CvTextField';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { ScreenFrame } from '../../components/Screen';

/** A screen that one text field fills. The field scrolls itself, which keeps the caret visible. */
export function TextEditor({ footer, control, ...fieldProps }) {
  return (
    <ScreenFrame footer={footer}>
      <YStack flex={1} paddingHorizontal="$lg" paddingVertical="$sm">
        <CvTextField control={control} fillsParent {...fieldProps} />
      </YStack>
      <FormExitGuard control={control} />
    </ScreenFrame>
  );
}
