import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { TableLayout } from './use-table-layout';

interface FixedColumnProps {
  layout: TableLayout;
  children: ReactNode;
}

/** A row's first cell. It offsets the horizontal scroll, and covers the cells that pass under it. */
export function FixedColumn({ layout, children }: FixedColumnProps): ReactElement {
  return (
    <Animated.View
      style={{
        zIndex: 1,
        width: layout.nameWidth,
        marginRight: layout.skippedWidth,
        transform: [{ translateX: layout.scrollX }],
      }}
    >
      <View className="flex-1 bg-card">{children}</View>
    </Animated.View>
  );
}
