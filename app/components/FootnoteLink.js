import { Text } from './Text';
import { Touchable } from './Touchable';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { SIZE, SPACE } from '../theme/metrics';

/** A line of small print, all of which opens url. */
export function FootnoteLink({ url, prefix, linkText, suffix, textAlign = 'center' }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      style={{ minHeight: SIZE.touch, paddingVertical: SPACE.xs, justifyContent: 'center' }}
      onPress={() => openUrl(url)}
    >
      <Text variant="caption" textAlign={textAlign}>
        {prefix}
        <Text variant="label" color="$primary">
          {linkText}
        </Text>
        {suffix}
      </Text>
    </Touchable>
  );
}
