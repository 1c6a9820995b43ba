import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseAnnouncementsRow } from '@/components/announcements/CourseAnnouncementsRow';
import { CoverScrollView } from '@/components/layout/CoverScrollView';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { NoteMenu, type NoteMenuState } from '@/components/notes/NoteMenu';
import { ContentSkeleton } from './components/ContentSkeleton';
import { ContinueBar } from './components/ContinueBar';
import { CourseNoteRow } from './components/CourseNoteRow';
import { CourseSummary } from './components/CourseSummary';
import { OutlineActions } from './components/OutlineActions';
import { OutlineSections, type OutlineSection } from './components/OutlineSections';
import { useCourseOutline } from './hooks/use-course-outline';
import { useNoteGroups } from './hooks/use-note-groups';

type CourseOutlineScreenProps = StaticScreenProps<{ courseId: string; section?: OutlineSection }>;

export function CourseOutlineScreen({ route }: CourseOutlineScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, section = 'modules' } = route.params;
  const navigation = useNavigation();
  const query = useCourseOutline(courseId);
  const noteGroups = useNoteGroups(section === 'notes' ? query.data : undefined).data;
  const [menuState, setMenuState] = useState<NoteMenuState>(null);
  const selectSection = (nextSection: OutlineSection): void =>
    navigation.dispatch(CommonActions.setParams({ section: nextSection }));

  return (
    <Screen isEdgeToEdge>
      <CoverScrollView
        course={query.data?.course}
        onRefresh={query.refetch}
        actions={query.data?.enrollment && <OutlineActions courseId={courseId} />}
        list={{
          data: noteGroups?.flatMap((group) => group.notes.map((note) => ({ group, note }))),
          keyExtractor: ({ note }) => note.id,
          renderItem: ({ item }) => (
            <CourseNoteRow
              {...item}
              onOpenMenu={() => setMenuState({ note: item.note, step: 'actions' })}
            />
          ),
        }}
      >
        <QueryState
          query={query}
          skeleton={<ContentSkeleton />}
          errorTitle={t('learning.courseErrorTitle')}
        >
          {(content) => (
            <>
              <CourseSummary content={content} />
              <CourseAnnouncementsRow courseId={courseId} />
              <OutlineSections content={content} section={section} onSelect={selectSection} />
            </>
          )}
        </QueryState>
      </CoverScrollView>
      {query.data && <ContinueBar content={query.data} />}
      <NoteMenu state={menuState} onChange={setMenuState} />
    </Screen>
  );
}
