import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that ignores a layout event after it has unmounted. FlashList throws on the
 * index of a row that its data no longer has: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
