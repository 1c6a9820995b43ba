import { useKeyboardState } from 'react-native-keyboard-controller';
import { registerCleanup } from './cleanup';

/** Every later render of the test sees an open keyboard of `height`. */
export function mockOpenKeyboard(height) {
  const defaultImplementation = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height }));
  registerCleanup(() => useKeyboardState.mockImplementation(defaultImplementation));
}
