import MessageCircle from 'lucide-react-native/icons/message-circle';
import { t } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { Pressable, Text as NativeText } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getMaterialKind } from '@/domain/describe-material';
import { describeNoteAnchor } from '@/domain/note-anchor';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { joinDetails } from '@/lib/join-details';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { buildPassage } from '../passage';
import type { SearchEntry, SearchTarget } from '../search-index';
import { NotDownloadedBadge } from './NotDownloadedBadge';

function describeTarget(target: SearchTarget): {
  title: string;
  subtitle: string;
  leading: ReactElement;
} {
  switch (target.kind) {
    case 'module':
      return {
        title: target.module.title,
        subtitle: t('search.module'),
        leading: <IconTile icon={BookOpen} tone="neutral" />,
      };
    case 'material': {
      const { module, material, pageNumber, startSeconds } = target;
      const time = startSeconds !== undefined && formatPlaybackTime(startSeconds);
      const location = pageNumber
        ? t('search.page', { pageNumber })
        : t(`learning.materialKind.${getMaterialKind(material)}`);
      return {
        title: material.title,
        subtitle: joinDetails([location, time, module.title]),
        leading: <MaterialIcon type={material.type} />,
      };
    }
    case 'question':
      return {
        title: t(target.question.studentId ? 'questions.ownQuestion' : 'questions.sharedQuestion'),
        subtitle: joinDetails([describeNoteAnchor(target.question), target.question.materialTitle]),
        leading: <IconTile icon={MessageCircle} tone="interior" />,
      };
    case 'note':
      return {
        title: t('search.note'),
        subtitle: joinDetails([describeNoteAnchor(target.note), target.note.materialTitle]),
        leading: <IconTile icon={NotebookPen} tone="warning" />,
      };
  }
}

/** Memoised, because a longer query often changes only a result's passage. */
const TargetRow = memo(function TargetRow({ target }: { target: SearchTarget }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ListRow {...describeTarget(target)} hasChevron>
      <Text
        variant="caption"
        color="muted-foreground"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.row}
      >
        {target.courseTitle}
      </Text>
      {!isOnline && target.kind === 'material' && target.material.type === 'pdf' && (
        <NotDownloadedBadge courseId={target.module.courseId} material={target.material} />
      )}
    </ListRow>
  );
});

interface SearchResultRowProps {
  entry: SearchEntry;
  terms: string[];
  onPress(): void;
}

export function SearchResultRow({ entry, terms, onPress }: SearchResultRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      <TargetRow target={entry.target} />
      {entry.text ? (
        <Text variant="caption" color="muted-foreground" className="-mt-1 px-4 pb-4">
          {buildPassage(entry, terms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <NativeText key={index} className="bg-warning-subtle font-bold text-foreground">
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
        </Text>
      ) : null}
    </Pressable>
  );
}
