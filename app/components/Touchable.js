import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
