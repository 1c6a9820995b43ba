import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { SHADOWS } from '@/theme/shadows';
import { SpringPressable } from './SpringPressable';

interface CardProps {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, className, children }: CardProps): ReactElement {
  const surfaceClassName = mergeClasses('rounded-card border border-border bg-card p-4', className);
  if (onPress) {
    return (
      <SpringPressable
        onPress={onPress}
        surfaceClassName={surfaceClassName}
        surfaceStyle={SHADOWS.card}
      >
        {children}
      </SpringPressable>
    );
  }
  return (
    <View className={surfaceClassName} style={SHADOWS.card}>
      {children}
    </View>
  );
}
