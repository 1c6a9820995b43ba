import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getAspectRatio, type DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { AnnotationLayer, type AnnotationProps } from './AnnotationLayer';
import { useImageSize } from './use-image-size';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface AnnotatedImageProps extends AnnotationProps {
  item: DisplayedWork;
  /** Names the image for screen readers. */
  label: string;
  variant?: 'thumbnail' | 'original';
  /** Of the frame. Defaults to the image's, within limits. */
  aspectRatio?: number;
  /** A press outside the markers. */
  onPress?(): void;
  /** Overlays, positioned in the frame. */
  children?: ReactNode;
}

/** An uncropped image with its annotations, in a rounded frame of its parent's width. */
export function AnnotatedImage({
  item,
  label,
  variant = 'original',
  aspectRatio = clamp(getAspectRatio(item), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
  onPress,
  children,
  ...annotationProps
}: AnnotatedImageProps): ReactElement {
  const { imageSize, onLayout } = useImageSize(item);

  return (
    <View className="overflow-hidden rounded-card bg-muted" style={{ aspectRatio }}>
      <View className="absolute inset-0 items-center justify-center" onLayout={onLayout}>
        <View style={imageSize}>
          <Pressable
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            onPress={onPress}
            className="flex-1"
          >
            <WorkImage item={item} variant={variant} contentFit="contain" />
          </Pressable>
          <AnnotationLayer imageSize={imageSize} {...annotationProps} />
        </View>
      </View>
      {children}
    </View>
  );
}
