import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { Playback } from './use-playback';

export const SKIP_SECONDS = 10;

const SKIP_ICONS = { skipBack: RotateCcw, skipForward: RotateCw };
const TOGGLE_ACTIONS = { playing: 'pause', paused: 'play', ended: 'replay' } as const;
const SURFACE_CLASS = 'items-center justify-center rounded-full bg-scrim';

function SkipButton({
  action,
  onPress,
}: {
  action: keyof typeof SKIP_ICONS;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SpringPressable
      isRepeatable
      aria-label={t(`materials.video.${action}`, { seconds: SKIP_SECONDS })}
      onPress={onPress}
      surfaceClassName={`h-12 w-12 ${SURFACE_CLASS}`}
    >
      <Icon icon={SKIP_ICONS[action]} size={32} color="on-media" />
      <Text
        variant="badge"
        color="on-media"
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize: 10 }}
      >
        {SKIP_SECONDS}
      </Text>
    </SpringPressable>
  );
}

interface TransportButtonsProps {
  playback: Playback;
  onToggle(): void;
  onSeek(seconds: number): void;
}

export function TransportButtons({
  playback: { status, isBuffering, position },
  onToggle,
  onSeek,
}: TransportButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-6">
      <SkipButton action="skipBack" onPress={() => onSeek(position - SKIP_SECONDS)} />
      <SpringPressable
        isRepeatable
        aria-label={t(`materials.video.${TOGGLE_ACTIONS[status]}`)}
        aria-busy={isBuffering}
        onPress={onToggle}
        surfaceClassName={`h-16 w-16 ${SURFACE_CLASS}`}
      >
        {isBuffering ? (
          <Spinner color="on-media" size="large" />
        ) : (
          <Icon icon={status === 'playing' ? Pause : Play} size={30} color="on-media" isFilled />
        )}
      </SpringPressable>
      <SkipButton action="skipForward" onPress={() => onSeek(position + SKIP_SECONDS)} />
    </View>
  );
}
