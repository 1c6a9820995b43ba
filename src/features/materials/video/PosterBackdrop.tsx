import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredImage } from '@/components/StoredImage';

/** Fills the stage while the player has no frame. Dimmed, because text and controls lie over it. */
export function PosterBackdrop({ posterKey }: { posterKey: string }): ReactElement {
  return (
    <View testID="poster" className="absolute inset-0">
      <StoredImage fileKey={posterKey} variant="thumbnail" contentFit="contain" />
      <View className="flex-1 bg-scrim" />
    </View>
  );
}
