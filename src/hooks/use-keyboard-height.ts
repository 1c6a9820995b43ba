import { useKeyboardState } from 'react-native-keyboard-controller';

/** 0 while the keyboard is closed. Includes the bottom inset that the keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
