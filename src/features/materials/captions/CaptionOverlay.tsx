import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { TimeStore } from '../video/timeline';
import { useCaptionText } from './use-caption-text';

const SEEK_BAR_HEIGHT = 38;
const EDGE_MARGIN = 10;

interface CaptionOverlayProps {
  captionsKey: string;
  timeStore: TimeStore;
  isFullScreen: boolean;
  isAboveSeekBar: boolean;
}

export function CaptionOverlay({
  captionsKey,
  timeStore,
  isFullScreen,
  isAboveSeekBar,
}: CaptionOverlayProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const text = useCaptionText(captionsKey, timeStore);
  if (!text) return null;

  const bottom =
    (isAboveSeekBar ? SEEK_BAR_HEIGHT : EDGE_MARGIN) + (isFullScreen ? insets.bottom : 0);
  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: 'none' }}>
      <Text
        testID="caption"
        variant={isFullScreen ? 'subheading' : 'caption'}
        color="on-media"
        maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
        className="overflow-hidden rounded-lg bg-scrim px-2 py-0.5 text-center font-semibold"
      >
        {text}
      </Text>
    </View>
  );
}
