import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useGuardedPress } from './PressGuardProvider';

const PRESSED_SCALE = 0.96;
const SPRING = { duration: 220, dampingRatio: 0.7 };

interface SpringPressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress(): void;
  /** Accepts taps in quick succession. Otherwise the second tap of a double tap is ignored. */
  isRepeatable?: boolean;
  /** Positions the control in its parent. */
  className?: string;
  /** Styles the surface that scales. */
  surfaceClassName?: string;
  surfaceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control that scales down while pressed, with a light haptic. */
export function SpringPressable({
  onPress,
  isRepeatable,
  surfaceClassName,
  surfaceStyle,
  children,
  ...props
}: SpringPressableProps): ReactElement {
  const onGuardedPress = useGuardedPress(onPress);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={(event) => {
        void impactAsync(ImpactFeedbackStyle.Light);
        if (isRepeatable) onPress();
        else onGuardedPress(event);
      }}
      {...props}
    >
      <Animated.View style={animatedStyle}>
        <View className={surfaceClassName} style={surfaceStyle}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
