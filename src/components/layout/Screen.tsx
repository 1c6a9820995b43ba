import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the screen's `BottomBar`, which a form keeps its focused field above. */
export const BottomBarHeightContext = createContext<[number, (height: number) => void]>([
  0,
  () => undefined,
]);

export const IsEdgeToEdgeContext = createContext(false);

interface ScreenProps {
  /** Lets a cover image extend under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({ isEdgeToEdge = false, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomBarHeightState = useState(0);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      <IsEdgeToEdgeContext value={isEdgeToEdge}>
        <BottomBarHeightContext value={bottomBarHeightState}>{children}</BottomBarHeightContext>
      </IsEdgeToEdgeContext>
    </View>
  );
}
