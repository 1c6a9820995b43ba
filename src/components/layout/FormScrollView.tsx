import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FOCUSED_FIELD_MARGIN } from '../ui/Field';
import { BottomBarHeightContext } from './Screen';
import { useScrollProps } from './use-scroll-props';

/** Keeps the focused field above the keyboard and the `BottomBar`. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollProps = useScrollProps();
  const [bottomBarHeight] = use(BottomBarHeightContext);
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={bottomBarHeight + FOCUSED_FIELD_MARGIN}
      contentContainerStyle={[scrollProps.contentContainerStyle, { gap: 16 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
