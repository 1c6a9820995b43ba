import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Text, type TextProps } from '@/components/ui/Text';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { Chapter } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { ChapterTrack } from '../chapters/ChapterTrack';
import { SKIP_SECONDS } from './TransportButtons';
import type { FullScreen } from './use-full-screen';

const DIGIT_WIDTH = 8;
const TIME_TEXT_PROPS: TextProps = {
  variant: 'caption',
  color: 'on-media',
  className: 'font-semibold',
  maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
};

interface SeekBarProps {
  position: number;
  duration: number;
  chapters: Chapter[];
  fullScreen: FullScreen;
  onScrub(seconds: number): void;
  onSeek(seconds: number): void;
}

export function SeekBar({
  position,
  duration,
  chapters,
  fullScreen,
  onScrub,
  onSeek,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const times = { position: formatPlaybackTime(position), duration: formatPlaybackTime(duration) };
  return (
    <View className="absolute inset-x-0 bottom-0 flex-row items-center pl-4 pr-1">
      <Text
        {...TIME_TEXT_PROPS}
        // Keeps the track still while the digits change.
        style={{ minWidth: times.duration.length * DIGIT_WIDTH }}
      >
        {times.position}
      </Text>
      <Slider
        variant="onMedia"
        label={t('materials.video.seekBar')}
        value={position}
        max={duration}
        step={0.25}
        accessibilityStep={SKIP_SECONDS}
        valueText={t('materials.video.time', times)}
        track={
          chapters.length > 0 &&
          duration > 0 && (
            <ChapterTrack chapters={chapters} position={position} duration={duration} />
          )
        }
        onChange={onScrub}
        onCommit={onSeek}
        className="flex-1"
      />
      <Text {...TIME_TEXT_PROPS}>{times.duration}</Text>
      <IconButton
        variant="onMedia"
        icon={fullScreen.isActive ? Minimize : Maximize}
        label={t(
          fullScreen.isActive
            ? 'materials.video.exitFullScreen'
            : 'materials.video.enterFullScreen',
        )}
        onPress={fullScreen.toggleFullScreen}
      />
    </View>
  );
}
