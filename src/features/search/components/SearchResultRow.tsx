import MessageCircle from 'lucide-react-native/icons/message-circle';
import { t } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getMaterialKind } from '@/domain/describe-material';
import { describeNoteAnchor } from '@/domain/note-anchor';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinDetails } from '@/lib/join-details';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { SearchEntry, SearchTarget } from '../search-index';
import { NotDownloadedBadge } from './NotDownloadedBadge';
import { ResultPassage } from './ResultPassage';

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
      const { module, material } = target;
      const kind = t(`learning.materialKind.${getMaterialKind(material)}`);
      return {
        title: material.title,
        subtitle: joinDetails([kind, module.title]),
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
  /** False below another result in the same material. */
  hasHeading: boolean;
  onPress(): void;
}

export function SearchResultRow({
  entry,
  terms,
  hasHeading,
  onPress,
}: SearchResultRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      {hasHeading && <TargetRow target={entry.target} />}
      {entry.text ? (
        <ResultPassage entry={entry} terms={terms} className={hasHeading ? undefined : 'pt-3.5'} />
      ) : null}
    </Pressable>
  );
}
