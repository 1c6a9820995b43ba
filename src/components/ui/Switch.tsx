import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/lib/class-names';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      surfaceClassName={mergeClasses('h-11 justify-center px-2', isDisabled && 'opacity-50')}
    >
      <View
        className={mergeClasses(
          'w-[52px] rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-muted-foreground',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </SpringPressable>
  );
}
