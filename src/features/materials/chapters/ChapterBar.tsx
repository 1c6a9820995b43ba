import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import type { ChapterPlayback } from './use-chapter-playback';

/** The actions while the video waits at a chapter's end. */
export function ChapterBar({ playback }: { playback: ChapterPlayback }): ReactElement {
  const { t } = useTranslation();
  const { chapters, index, playChapter } = playback;
  return (
    <BottomBar className="flex-row flex-wrap">
      <Button
        variant="tinted"
        icon={RotateCcw}
        label={t('video.chapters.replay')}
        onPress={() => playChapter(index)}
        className="grow"
      />
      <Button
        label={t(chapters[index + 1] ? 'video.chapters.next' : 'video.chapters.finish')}
        onPress={() => playChapter(index + 1)}
        className="grow-[4]"
      />
    </BottomBar>
  );
}
