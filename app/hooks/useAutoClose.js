import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Closes the calling screen once shouldClose is true. It waits until that screen is focused,
 * because navigation.goBack closes whichever screen is on top.
 *
 * @param {boolean} shouldClose
 * @param {() => void} [onClose] Replaces navigation.goBack.
 */
export function useAutoClose(shouldClose, onClose) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(() => (onClose ? onClose() : navigation.goBack()));

  useEffect(() => {
    if (shouldClose && isFocused) closeScreen();
  }, [isFocused, shouldClose]);
}
