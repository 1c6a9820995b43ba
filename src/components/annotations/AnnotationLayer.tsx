import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { buildStrokePath, convertToPosition, type Size } from './annotation-geometry';
import { AnnotationMarker, type MarkerStyle } from './AnnotationMarker';
import type { Annotation } from './annotations';
import { useStrokeProps } from './use-stroke-props';

export interface AnnotationProps {
  annotations: Annotation[];
  selectedId?: string | null;
  onSelect?(id: string): void;
}

interface AnnotationLayerProps extends AnnotationProps {
  imageSize: Size;
  scale?: number;
  markerStyle?: MarkerStyle;
}

/** Draws strokes and markers over a parent of `imageSize`. */
export function AnnotationLayer({
  annotations,
  selectedId,
  onSelect,
  imageSize,
  scale,
  markerStyle,
}: AnnotationLayerProps): ReactElement {
  const { outlineProps, lineProps } = useStrokeProps(scale);
  const hasSelection = annotations.some(({ id }) => id === selectedId);

  function renderStrokes({ id, strokes }: Annotation): ReactElement | null {
    if (strokes.length === 0) return null;
    const path = strokes
      .map((stroke) => buildStrokePath(stroke.map((point) => convertToPosition(point, imageSize))))
      .join('');
    return (
      <G key={id} opacity={hasSelection && id !== selectedId ? 0.5 : 1}>
        <Path d={path} {...outlineProps} />
        <Path d={path} {...lineProps} />
      </G>
    );
  }

  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg {...imageSize}>{annotations.map(renderStrokes)}</Svg>
      </View>
      {annotations.map((annotation) => (
        <AnnotationMarker
          key={annotation.id}
          annotation={annotation}
          imageSize={imageSize}
          isSelected={annotation.id === selectedId}
          style={markerStyle}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
