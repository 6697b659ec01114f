import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Notice } from './Notice';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { CARD_SHADOW, SPACE } from '../theme/metrics';

const TOAST_CONFIG = {
  notice: ({ text1, props }) => (
    <Notice tone={props.tone} title={text1} width="92%" boxShadow={CARD_SHADOW} />
  ),
};

const NO_ANIMATION = { type: 'timing', duration: 0 };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACE.sm}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

/** Briefly confirms an action. Use a Notice for anything that the user must act on. */
export function showToast(text, tone = 'primary') {
  Toast.show({ text1: text, props: { tone } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast() {
  Toast.hide();
}
