import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function FullHeightSheetView({ children }: { children: ReactNode }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 gap-4 px-6 pt-2"
      style={{ marginLeft: left, marginRight: right, paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}
