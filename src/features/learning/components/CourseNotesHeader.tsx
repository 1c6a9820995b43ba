import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { NoteDraftNotices } from '@/components/notes/NoteDraftNotices';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSession } from '@/session/session-context';
import type { ContentProps } from '../content-selectors';
import { useNoteGroups } from '../hooks/use-note-groups';
import { formatNotesAsText } from '../note-groups';

export function CourseNotesHeader({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useSession().device;
  const { data, error, refetch } = useNoteGroups(content);
  const groups = data ?? [];
  const noteCount = groups.flatMap(({ notes }) => notes).length;
  const shareAction = useAsyncAction(() =>
    sharing.shareText(formatNotesAsText(content.course.title, groups)),
  );
  if (!data)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={2} />;

  return (
    <>
      <NoteDraftNotices isIncluded={({ courseId }) => courseId === content.course.id} />
      {noteCount === 0 ? (
        <EmptyState
          icon={NotebookPen}
          title={t('notes.emptyTitle')}
          description={t('notes.emptyCourse')}
        />
      ) : (
        <SectionHeader
          title={t('notes.noteCount', { count: noteCount })}
          action={{ label: t('notes.share'), onPress: shareAction.run }}
        />
      )}
      <ErrorNotice error={shareAction.error} onRetry={shareAction.run} />
    </>
  );
}
