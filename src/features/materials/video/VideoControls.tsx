import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { mergeClasses } from '@/lib/class-names';
import { DARK_COLORS } from '@/theme/colors';
import type { PlayerProps } from './player-props';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';
import { useControlsVisibility } from './use-controls-visibility';
import type { Playback } from './use-playback';

const SCRIM_HEIGHT = 96;

interface VideoControlsProps extends Pick<
  PlayerProps,
  'chapters' | 'fullScreen' | 'renderCaptions'
> {
  playback: Playback;
  title: string;
}

/** Hides the frame behind the seek bar, where a video often has captions of its own. */
function Scrim({ bottomInset }: { bottomInset: number }): ReactElement {
  const shade = DARK_COLORS.background;
  return (
    <LinearGradient
      colors={[`${shade}00`, `${shade}F2`, shade]}
      locations={[0, 0.6, 1]}
      style={{ height: SCRIM_HEIGHT + bottomInset, marginTop: 'auto' }}
    />
  );
}

function TapLayer({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="absolute inset-0" />
  );
}

export function VideoControls({
  playback,
  title,
  chapters,
  fullScreen,
  renderCaptions,
}: VideoControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // In a narrow window, centered buttons would cover a caption of two lines.
  const areButtonsRaised = useIsNarrowWindow() && !fullScreen.isActive;
  const [scrubPosition, setScrubPosition] = useState<number>();
  const { isVisible, showControls, hideControls } = useControlsVisibility(
    playback.status === 'playing' && !playback.isBuffering && scrubPosition === undefined,
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0) }));

  function seekTo(seconds: number): void {
    setScrubPosition(undefined);
    showControls();
    playback.seekTo(seconds);
  }

  function togglePlayback(): void {
    showControls();
    playback.togglePlayback();
  }

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, fadeStyle, { pointerEvents: isVisible ? 'auto' : 'none' }]}
      >
        <Scrim bottomInset={fullScreen.isActive ? insets.bottom : 0} />
        {isVisible && renderCaptions?.(true)}
        <View
          className={mergeClasses(
            'absolute inset-0 items-center',
            areButtonsRaised ? 'pt-3' : 'justify-center',
          )}
          style={fullScreen.isActive && insets}
        >
          <TapLayer label={t('materials.video.hideControls')} onPress={hideControls} />
          {fullScreen.isActive && (
            <Text
              variant="subheading"
              color="on-media"
              numberOfLines={1}
              className="absolute left-4 top-4 max-w-[90%] overflow-hidden rounded-tile bg-scrim px-4 py-2"
            >
              {title}
            </Text>
          )}
          <TransportButtons playback={playback} onToggle={togglePlayback} onSeek={seekTo} />
          <SeekBar
            position={scrubPosition ?? playback.position}
            duration={playback.duration}
            chapters={chapters}
            fullScreen={fullScreen}
            onScrub={setScrubPosition}
            onSeek={seekTo}
          />
        </View>
      </Animated.View>
      {!isVisible && renderCaptions?.(false)}
      {!isVisible && <TapLayer label={t('materials.video.showControls')} onPress={showControls} />}
    </>
  );
}
