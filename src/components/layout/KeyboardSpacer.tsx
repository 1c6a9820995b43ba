import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

/** Precedes a `BottomBar`, so that a list ends where the keyboard has raised the bar to. */
export function KeyboardSpacer(): ReactElement {
  const height = Math.max(useKeyboardHeight() - useSafeAreaInsets().bottom, 0);
  return <View className="shrink" style={{ height }} />;
}
