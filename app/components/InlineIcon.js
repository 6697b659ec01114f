import { useWindowDimensions } from 'react-native';

const MAX_SCALE = 2;

/** An icon beside text, which grows with that text. */
export function InlineIcon({ icon: Icon, size, color }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, MAX_SCALE)} color={color} flexShrink={0} />;
}
