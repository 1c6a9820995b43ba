import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'es-toolkit/math/clamp';
import { mergeClasses } from '@/lib/class-names';
import { SHADOWS } from '@/theme/shadows';

const THUMB_SIZE = 20;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const VARIANTS = {
  regular: {
    trackClass: 'bg-muted-foreground opacity-25',
    thumbClass: 'border-[3px] border-card bg-primary',
  },
  onMedia: { trackClass: 'bg-on-media opacity-40', thumbClass: 'h-3.5 w-3.5 bg-on-media' },
};

interface SliderProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  /** How far a screen reader's swipe moves the value. Defaults to `step`. */
  accessibilityStep?: number;
  /** What a screen reader announces for the value: "Page 12 of 48". */
  valueText?: string;
  /** Called with each new value during a drag. */
  onChange?(value: number): void;
  /** Called once, when a drag, a tap or a screen reader's adjustment ends. */
  onCommit(value: number): void;
  variant?: keyof typeof VARIANTS;
  /** Replaces the plain track and its fill. */
  track?: ReactNode;
  className?: string;
}

export function Slider({
  label,
  value,
  min = 0,
  max,
  step = 1,
  accessibilityStep = step,
  valueText,
  onChange,
  onCommit,
  variant = 'regular',
  track,
  className,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const { trackClass, thumbClass } = VARIANTS[variant];
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const currentValue = clamp(dragValue ?? value, min, max);
  const offset = max > min ? ((currentValue - min) / (max - min)) * trackWidth : 0;

  function getValueAt(x: number): number {
    const distance = ((x - THUMB_SIZE / 2) / trackWidth) * (max - min);
    return clamp(min + Math.round(distance / step) * step, min, max);
  }

  function moveThumb({ x }: { x: number }): void {
    const nextValue = getValueAt(x);
    setDragValue(nextValue);
    if (nextValue !== dragValue) onChange?.(nextValue);
  }

  function releaseThumb({ x }: { x: number }): void {
    setDragValue(null);
    onCommit(getValueAt(x));
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onCommit(clamp(currentValue + direction * accessibilityStep, min, max));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(releaseThumb);

  return (
    <View
      accessible
      // iOS has no trait for `role="slider"`, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      // Android reads these as integers.
      aria-valuemin={Math.round(min)}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(currentValue)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className={className}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="h-11 justify-center px-2.5">
          {track || (
            <>
              <View className={mergeClasses('h-[5px] rounded-full', trackClass)} />
              <View
                className="absolute left-2.5 h-[5px] rounded-full bg-progress"
                style={{ width: offset }}
              />
            </>
          )}
          <View className="absolute items-center" style={{ left: offset, width: THUMB_SIZE }}>
            <View
              className={mergeClasses('h-5 w-5 rounded-full', thumbClass)}
              style={SHADOWS.control}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
