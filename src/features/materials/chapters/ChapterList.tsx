import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NumberMarker, type MarkerStatus } from '@/components/ui/NumberMarker';
import { Text } from '@/components/ui/Text';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { ChapterPlayback } from './use-chapter-playback';

function getChapterStatus(index: number, currentIndex: number): MarkerStatus {
  if (index < currentIndex) return 'completed';
  return index === currentIndex ? 'current' : 'open';
}

export function ChapterList({ playback }: { playback: ChapterPlayback }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {playback.chapters.map(({ startSeconds, title }, index) => {
        const number = index + 1;
        const status = getChapterStatus(index, playback.index);
        const label = t(`video.chapters.status.${status}`, { number });
        return (
          <ListRow
            key={startSeconds}
            title={title}
            leading={<NumberMarker number={number} status={status} label={label} />}
            trailing={
              <Text
                variant="caption"
                color="muted-foreground"
                maxFontSizeMultiplier={MAX_FONT_SCALES.row}
              >
                {formatPlaybackTime(startSeconds)}
              </Text>
            }
            onPress={() => playback.playChapter(index)}
          />
        );
      })}
    </ListGroup>
  );
}
