import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseAnnouncementsRow } from '@/components/announcements/CourseAnnouncementsRow';
import { CoverScrollView } from '@/components/layout/CoverScrollView';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { NoteMenu, type NoteMenuState } from '@/components/notes/NoteMenu';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/lib/join-details';
import { ContentSkeleton } from './components/ContentSkeleton';
import { ContinueBar } from './components/ContinueBar';
import { CourseHeading } from './components/CourseHeading';
import { CourseNoteRow } from './components/CourseNoteRow';
import { CourseSummary } from './components/CourseSummary';
import { CollapsedOutlineActions, OutlineActions } from './components/OutlineActions';
import {
  listOutlineSections,
  OutlineSections,
  type OutlineSection,
} from './components/OutlineSections';
import { describeCourseWeek } from './course-week';
import { useCourseOutline } from './hooks/use-course-outline';
import { useNoteGroups } from './hooks/use-note-groups';

type CourseOutlineScreenProps = StaticScreenProps<{ courseId: string; section?: OutlineSection }>;

export function CourseOutlineScreen({ route }: CourseOutlineScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, section = 'modules' } = route.params;
  const navigation = useNavigation();
  const query = useCourseOutline(courseId);
  const content = query.data;
  const today = useToday();
  const week = content && describeCourseWeek(content.course, today);
  const noteGroups = useNoteGroups(section === 'notes' ? content : undefined).data;
  const [menuState, setMenuState] = useState<NoteMenuState>(null);
  const selectSection = (nextSection: OutlineSection): void =>
    navigation.dispatch(CommonActions.setParams({ section: nextSection }));

  return (
    <Screen isEdgeToEdge>
      <CoverScrollView
        course={content?.course}
        subtitle={joinDetails([week, content?.tutors[0]?.fullName])}
        onRefresh={query.refetch}
        actions={content?.enrollment && <OutlineActions courseId={courseId} />}
        collapsedActions={
          content?.enrollment && (
            <CollapsedOutlineActions percent={content.enrollment.progressPct} />
          )
        }
        heading={content && <CourseHeading content={content} week={week} />}
        summary={
          content && (
            <>
              <CourseSummary content={content} />
              <CourseAnnouncementsRow courseId={courseId} />
            </>
          )
        }
        tabs={
          content && {
            label: t('learning.sections'),
            options: listOutlineSections(content),
            value: section,
            onChange: selectSection,
          }
        }
        list={{
          data: noteGroups?.flatMap((group) => group.notes.map((note) => ({ group, note }))),
          keyExtractor: ({ note }) => note.id,
          renderItem: ({ item }) => (
            <CourseNoteRow
              {...item}
              onOpenMenu={() => setMenuState({ note: item.note, mode: 'actions' })}
            />
          ),
        }}
      >
        <QueryState
          query={query}
          skeleton={<ContentSkeleton />}
          errorTitle={t('learning.courseErrorTitle')}
        >
          {(loadedContent) => <OutlineSections content={loadedContent} section={section} />}
        </QueryState>
      </CoverScrollView>
      {content && <ContinueBar content={content} />}
      <NoteMenu state={menuState} onChange={setMenuState} />
    </Screen>
  );
}
