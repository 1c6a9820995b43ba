import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BottomBarHeightContext } from './Screen';
import { useScrollProps } from './use-scroll-props';

/** Space below the cursor for the field's padding and error. */
const FOCUSED_FIELD_MARGIN = 52;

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
