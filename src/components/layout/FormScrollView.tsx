import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScrollProps } from './use-scroll-props';

/** Room above the keyboard for the `BottomBar` and the focused field's error. */
const FOCUSED_FIELD_OFFSET = 130;

/** Keeps the focused field above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollProps = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      contentContainerStyle={[scrollProps.contentContainerStyle, { gap: 16 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
