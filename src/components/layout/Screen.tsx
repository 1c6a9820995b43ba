import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Lets a cover image extend under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({ isEdgeToEdge, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
