import type { ComponentProps, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { mergeClasses } from '@/lib/class-names';
import { SHADOWS } from '@/theme/shadows';
import { convertToPosition, MARKER_TARGET_SIZE, type Size } from './annotation-geometry';
import { AnnotationNumber } from './AnnotationNumber';
import { describeAnnotation, type Annotation } from './annotations';

export type MarkerStyle = ComponentProps<typeof Animated.View>['style'];

interface AnnotationMarkerProps {
  annotation: Annotation;
  imageSize: Size;
  isSelected: boolean;
  style?: MarkerStyle;
  onSelect?(id: string): void;
}

export function AnnotationMarker({
  annotation,
  imageSize,
  isSelected,
  style,
  onSelect,
}: AnnotationMarkerProps): ReactElement {
  const { x, y } = convertToPosition(annotation.point, imageSize);
  const radius = MARKER_TARGET_SIZE / 2;

  return (
    <Animated.View style={[{ position: 'absolute', left: x - radius, top: y - radius }, style]}>
      <Pressable
        role="button"
        aria-label={describeAnnotation(annotation)}
        aria-expanded={isSelected}
        disabled={!onSelect}
        onPress={() => onSelect?.(annotation.id)}
        className="h-11 w-11 items-center justify-center active:opacity-80"
      >
        {isSelected && <View className="absolute inset-0 rounded-full bg-annotation opacity-30" />}
        <View
          className={mergeClasses('rounded-full bg-on-media', isSelected ? 'p-[3px]' : 'p-0.5')}
          style={SHADOWS.control}
        >
          <AnnotationNumber number={annotation.number} isSelected={isSelected} />
        </View>
      </Pressable>
    </Animated.View>
  );
}
