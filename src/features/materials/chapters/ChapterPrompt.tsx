import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useVoiceOverAnnouncement } from '@/components/ui/use-voice-over-announcement';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { ChapterTrack } from './ChapterTrack';
import type { ChapterPlayback } from './use-chapter-playback';

const TEXT_PROPS: TextProps = {
  color: 'on-media',
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
};

interface ChapterPromptProps {
  playback: ChapterPlayback;
  /** A strip below the video, instead of a cover over it. */
  isStrip: boolean;
  /** Null for a YouTube video. */
  duration: number | null;
}

/** One large button, shown while the video waits at a chapter's end. */
export function ChapterPrompt({ playback, isStrip, duration }: ChapterPromptProps): ReactElement {
  const { t } = useTranslation();
  const { chapters, index, playChapter } = playback;
  const nextChapter = chapters[index + 1];
  const prompt = t('video.chapters.prompt', { title: chapters[index]?.title ?? '' });
  const alignment = isStrip ? undefined : 'text-center';
  useVoiceOverAnnouncement(prompt);

  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => playChapter(index + 1)}
      className={mergeClasses(
        'items-center justify-center px-5 active:opacity-80',
        isStrip ? 'min-h-16 flex-row gap-3 py-2' : 'absolute inset-0 gap-1.5 bg-scrim',
      )}
    >
      <Icon icon={Hand} size={isStrip ? 24 : 30} color="on-media" />
      <View className={isStrip ? 'shrink' : 'gap-1.5'}>
        <Text {...TEXT_PROPS} variant={isStrip ? 'subheading' : 'heading'} className={alignment}>
          {prompt}
        </Text>
        <Text {...TEXT_PROPS} variant="caption" className={alignment}>
          {t(nextChapter ? 'video.chapters.continueHint' : 'video.chapters.finishHint')}
        </Text>
      </View>
      {duration ? (
        <View className="absolute inset-x-4 bottom-3.5">
          <ChapterTrack
            chapters={chapters}
            position={nextChapter?.startSeconds ?? duration}
            duration={duration}
          />
        </View>
      ) : null}
    </Pressable>
  );
}
