import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { ErrorNotice } from '../../components/ErrorNotice';
import { SwitchField } from '../../components/forms/SwitchField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsAppLockEnabled } from '../../store/appLock/slice';
import { setAppLockEnabled } from '../../store/appLock/thunks';

export function AppLockSwitch() {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsAppLockEnabled);
  const { runAction, error } = useAsyncAction((value) => dispatch(setAppLockEnabled(value)));
  return (
    <YStack paddingBottom={error ? '$md' : 0}>
      <SwitchField
        label="App lock"
        hint="Ask for your face, fingerprint or passcode on this phone"
        value={isEnabled}
        onChange={runAction}
      />
      <ErrorNotice error={error} />
    </YStack>
  );
}
