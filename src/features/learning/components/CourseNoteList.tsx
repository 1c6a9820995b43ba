import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { NoteCard } from '@/components/notes/NoteCard';
import { NoteMenu, type NoteMenuState } from '@/components/notes/NoteMenu';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { getNotePosition } from '@/lib/note-anchor';
import { useSession } from '@/providers/session-context';
import { useNotes } from '@/queries/notes';
import type { Note } from '@/services/generated/api';
import type { ContentProps } from '../content-selectors';
import { formatNotesAsText, groupNotesByModule } from '../note-groups';

export function CourseNoteList({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useSession().device;
  const { data, error, refetch } = useNotes();
  const [menuState, setMenuState] = useState<NoteMenuState>(null);
  const groups = groupNotesByModule(content, data ?? []);
  const noteCount = groups.flatMap(({ notes }) => notes).length;
  const shareAction = useAsyncAction(() =>
    sharing.shareText(formatNotesAsText(content.course.title, groups)),
  );
  if (!data)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={2} />;

  function openMaterial({ courseId, materialId, ...anchor }: Note): void {
    if (materialId)
      navigation.navigate('Material', { courseId, materialId, position: getNotePosition(anchor) });
  }

  return (
    <>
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
      {groups.map(({ moduleId, title, notes }) => (
        <View key={moduleId ?? title} className="gap-3">
          <Text role="heading" variant="overline" color="muted-foreground">
            {title}
          </Text>
          {notes.map((note) => (
            <NoteCard
              key={note.id}
              note={note}
              materialTitle={note.materialTitle}
              onPress={moduleId ? () => openMaterial(note) : undefined}
              onOpenMenu={() => setMenuState({ note, step: 'actions' })}
            />
          ))}
        </View>
      ))}
      <NoteMenu state={menuState} onChange={setMenuState} />
    </>
  );
}
