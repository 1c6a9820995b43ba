import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

/** Fills its parent, by default a pill, with the primary gradient. */
export function PrimaryGradient({ borderRadius = 999 }: { borderRadius?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors['primary-start'], colors['primary-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
