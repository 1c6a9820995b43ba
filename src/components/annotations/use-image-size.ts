import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getAspectRatio, type DisplayedWork } from '../projects/displayed-work';
import type { Size } from './annotation-geometry';

/** The largest uncropped size of `item` in the view that receives `onLayout`. */
export function useImageSize(item: DisplayedWork): {
  imageSize: Size;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  return {
    imageSize: fitContainer(getAspectRatio(item), containerSize),
    onLayout: ({ nativeEvent }) => setContainerSize(nativeEvent.layout),
  };
}
