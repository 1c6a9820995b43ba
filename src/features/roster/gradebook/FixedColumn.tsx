import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, View } from 'react-native';

export interface FixedColumnProps {
  width: number;
  scrollX: Animated.Value;
}

/**
 * A row's first cell. It offsets the horizontal scroll, and covers the cells that pass under it.
 * Its parent is memoised: a render during a scroll would apply JavaScript's older `scrollX`.
 */
export function FixedColumn({
  width,
  scrollX,
  children,
}: PropsWithChildren<FixedColumnProps>): ReactElement {
  return (
    <Animated.View style={{ zIndex: 1, width, transform: [{ translateX: scrollX }] }}>
      <View className="flex-1 bg-card">{children}</View>
    </Animated.View>
  );
}
