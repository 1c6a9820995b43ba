import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const SPRING = { duration: 220, dampingRatio: 0.7 };

interface SpringPressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress(): void;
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
  surfaceClassName,
  surfaceStyle,
  children,
  ...props
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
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
