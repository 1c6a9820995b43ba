import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { TimeStore } from '../video/timeline';
import { useCaptionText } from './use-caption-text';

interface CaptionStripProps {
  captionsKey: string;
  timeStore: TimeStore;
}

/** Captions below a player. It keeps its height between cues, so that the screen stays still. */
export function CaptionStrip({ captionsKey, timeStore }: CaptionStripProps): ReactElement | null {
  const text = useCaptionText(captionsKey, timeStore);
  if (text === null) return null;
  return (
    <View className="min-h-16 justify-center px-5 py-1">
      <Text
        testID="caption"
        variant="caption"
        color="on-media"
        maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
        className="text-center font-semibold"
      >
        {text}
      </Text>
    </View>
  );
}
