import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';

export const FLOATING_BAR_HEIGHT = 70;
/** Below this width, five tabs need the width of the side margins. */
const NARROW_WINDOW_WIDTH = 360;

/** A translucent capsule that floats above the bottom of the screen. */
export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const margin = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 6 : 16;
  const frame = {
    height: FLOATING_BAR_HEIGHT,
    bottom: Math.max(insets.bottom - 6, 12),
    left: insets.left + margin,
    right: insets.right + margin,
  };

  return (
    <View className="absolute rounded-full" style={[frame, SHADOWS.floating]}>
      <View className="absolute inset-0 overflow-hidden rounded-full">
        <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      </View>
      <View className="flex-1 justify-center rounded-full border border-border bg-glass">
        {children}
      </View>
    </View>
  );
}
