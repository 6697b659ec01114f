import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A cell of a FlashList. A layout event can arrive after the list has shrunk, and FlashList throws
 * on its index, so the event goes only to the handler of the cell's current item.
 */
export function ListCell({ index, onLayout, ...props }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
