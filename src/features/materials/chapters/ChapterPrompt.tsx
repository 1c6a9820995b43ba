import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useVoiceOverAnnouncement } from '@/components/ui/use-voice-over-announcement';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { ChapterTrack } from './ChapterTrack';
import type { ChapterPlayback } from './use-chapter-playback';

const TEXT_PROPS: TextProps = {
  color: 'on-media',
  className: 'text-center',
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
};

interface ChapterPromptProps {
  playback: ChapterPlayback;
  /** Null for a YouTube video. */
  duration: number | null;
}

/** Covers the video that waits at a chapter's end, and is one large button. */
export function ChapterPrompt({ playback, duration }: ChapterPromptProps): ReactElement {
  const { t } = useTranslation();
  const { chapters, index, playChapter } = playback;
  const nextChapter = chapters[index + 1];
  const prompt = t('video.chapters.prompt', { title: chapters[index]?.title ?? '' });
  useVoiceOverAnnouncement(prompt);

  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => playChapter(index + 1)}
      className="absolute inset-0 items-center justify-center gap-1.5 bg-scrim px-6 active:opacity-80"
    >
      <Icon icon={Hand} size={30} color="on-media" />
      <Text {...TEXT_PROPS} variant="heading">
        {prompt}
      </Text>
      <Text {...TEXT_PROPS} variant="caption">
        {t(nextChapter ? 'video.chapters.continueHint' : 'video.chapters.finishHint')}
      </Text>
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
