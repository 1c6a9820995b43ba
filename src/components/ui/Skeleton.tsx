import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { mergeClasses } from '@/lib/class-names';

/** A placeholder block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-full bg-muted', className)} />;
}

/** Placeholders in the shape of cards with a thumbnail and two lines of text. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-card border border-border p-3"
        >
          <Skeleton className="h-16 w-16 rounded-thumbnail" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-4 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Pulses its placeholders together, and announces them once. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 16 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
