import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSelector } from 'react-redux';

import { LockCover, LockScreen } from './LockScreen';
import { useAutoLock } from './useAutoLock';
import { useAdapters } from '../../hooks/useAdapters';
import { selectIsAppLocked, selectIsAppLockEnabled } from '../../store/appLock/slice';

/** Covers children while the app is locked or inactive. They stay mounted and keep their input. */
export function AppLock({ children }) {
  const { deviceLock } = useAdapters();
  const isEnabled = useSelector(selectIsAppLockEnabled);
  const isLocked = useSelector(selectIsAppLocked);
  const { isInactive } = useAutoLock();
  const isCovered = isLocked || (isEnabled && isInactive);

  useEffect(() => {
    if (!isEnabled) return;
    deviceLock.setPreviewHidden(true);
    return () => deviceLock.setPreviewHidden(false);
  }, [deviceLock, isEnabled]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={{ flex: 1, opacity: isCovered ? 0 : 1 }}
      >
        {children}
      </View>
      {isCovered && <WindowOverlay>{isLocked ? <LockScreen /> : <LockCover />}</WindowOverlay>}
    </>
  );
}

/** Draws above any open Modal. iOS cannot present a second one beside it. */
function WindowOverlay({ children }) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label="App lock"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
