import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'es-toolkit/math/clamp';
import { mergeClasses } from '@/lib/class-names';

export const WIDESCREEN_ASPECT_RATIO = 16 / 9;
/** Reserves space for the title and the speed below a portrait video. */
const MAX_HEIGHT_FRACTION = 0.48;

interface VideoStageProps {
  aspectRatio: number;
  isFullScreen: boolean;
  children: ReactNode;
}

/** The same view in both modes, so that entering full screen does not interrupt playback. */
export function VideoStage({ aspectRatio, isFullScreen, children }: VideoStageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const minHeight = clamp(
    width / aspectRatio,
    width / WIDESCREEN_ASPECT_RATIO,
    height * MAX_HEIGHT_FRACTION,
  );
  return (
    <View
      className={mergeClasses('justify-center bg-black', isFullScreen && 'absolute inset-0')}
      style={{ minHeight }}
    >
      {isFullScreen && <StatusBar hidden />}
      {children}
    </View>
  );
}
