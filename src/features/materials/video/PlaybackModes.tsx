import type { LucideIcon } from 'lucide-react-native';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import Hand from 'lucide-react-native/icons/hand';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { ChapterPlayback } from '../chapters/use-chapter-playback';

const END_ACTIONS = [
  { action: 'pause', icon: Hand },
  { action: 'loop', icon: Repeat },
] as const;

export interface Toggle {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function ModeChip({
  label,
  icon,
  isOn,
  onChange,
}: Toggle & { label: string; icon: LucideIcon }): ReactElement {
  const color = isOn ? 'background' : 'foreground';
  return (
    <SpringPressable
      isRepeatable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      surfaceClassName={mergeClasses(
        'min-h-11 flex-row items-center gap-1.5 rounded-full px-[15px]',
        isOn ? 'bg-foreground' : 'bg-muted',
      )}
    >
      <Icon icon={icon} size={17} color={color} />
      <Text variant="control" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {label}
      </Text>
    </SpringPressable>
  );
}

interface PlaybackModesProps {
  playback: ChapterPlayback;
  /** Null for a YouTube video. */
  mirror: Toggle | null;
}

export function PlaybackModes({ playback, mirror }: PlaybackModesProps): ReactElement | null {
  const { t } = useTranslation();
  const hasChapters = playback.chapters.length > 0;
  if (!hasChapters && !mirror) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 shrink-0 grow-0">
      <View className="flex-row gap-2 px-5">
        {hasChapters &&
          END_ACTIONS.map(({ action, icon }) => (
            <ModeChip
              key={action}
              label={t(`video.chapters.${action}`)}
              icon={icon}
              isOn={playback.endAction === action}
              onChange={(isOn) => playback.setEndAction(isOn ? action : 'continue')}
            />
          ))}
        {mirror && <ModeChip {...mirror} label={t('video.mirror')} icon={FlipHorizontal} />}
      </View>
    </ScrollView>
  );
}
