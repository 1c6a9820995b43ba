import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { Cue } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

interface CueRowProps {
  cue: Cue;
  isCurrent: boolean;
  onSeek(seconds: number): void;
}

export const CueRow = memo(function CueRow({ cue, isCurrent, onSeek }: CueRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSeek(cue.startSeconds)}
      className={mergeClasses(
        'min-h-11 flex-row items-baseline gap-3 rounded-tile px-3 py-[11px] active:opacity-60',
        isCurrent ? 'bg-primary-subtle' : 'bg-background',
      )}
    >
      <Text
        variant="caption"
        color={isCurrent ? 'primary' : 'muted-foreground'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        className="min-w-9 font-semibold"
      >
        {formatPlaybackTime(cue.startSeconds)}
      </Text>
      <Text className="flex-1">{cue.text}</Text>
    </Pressable>
  );
});
