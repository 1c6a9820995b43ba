import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/lib/class-names';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { BottomBarHeightContext } from './Screen';

/** Holds a screen's primary action, above the home indicator or the keyboard. */
export function BottomBar({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [, setHeight] = use(BottomBarHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
        <View
          className={mergeClasses('gap-3 px-5 pb-2 pt-3.5', className)}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
        {isFocused && <DoubleTapGuard />}
      </View>
    </KeyboardStickyView>
  );
}
