import { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FOCUSED_FIELD_MARGIN } from './Field';

type ScrollViewComponent = KeyboardAwareScrollViewProps['ScrollViewComponent'];

/** Grows its sheet by the keyboard's height, and at full height scrolls to the focused field. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const insets = useSafeAreaInsets();
  const { animatedPosition } = useBottomSheet();
  const scrollToFocusedField = (): void => scrollViewRef.current?.assureFocusedInputVisible();

  // A moving sheet locks its scroll offset at 0, which undoes the keyboard's own scroll.
  useAnimatedReaction(
    () => animatedPosition.value === 0,
    (isFullHeight, wasFullHeight) => {
      if (isFullHeight && !wasFullHeight) scheduleOnRN(scrollToFocusedField);
    },
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      ScrollViewComponent={BottomSheetScrollView as ScrollViewComponent}
      // The sheet is sized to its content, which the default mode's inset is not part of.
      mode="layout"
      bottomOffset={FOCUSED_FIELD_MARGIN}
      extraKeyboardSpace={-insets.bottom}
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="gap-4 px-6 pt-2"
        style={{
          marginLeft: insets.left,
          marginRight: insets.right,
          paddingBottom: insets.bottom + 12,
        }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
