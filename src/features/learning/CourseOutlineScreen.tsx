import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverScrollView } from '@/components/layout/CoverScrollView';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ContentSkeleton } from './components/ContentSkeleton';
import { ContinueBar } from './components/ContinueBar';
import { CourseSummary } from './components/CourseSummary';
import { OutlineActions } from './components/OutlineActions';
import { OutlineSections, type OutlineSection } from './components/OutlineSections';
import { useCourseOutline } from './hooks/use-course-outline';

type CourseOutlineScreenProps = StaticScreenProps<{ courseId: string; section?: OutlineSection }>;

export function CourseOutlineScreen({ route }: CourseOutlineScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, section = 'modules' } = route.params;
  const query = useCourseOutline(courseId);

  return (
    <Screen isEdgeToEdge>
      <CoverScrollView
        course={query.data?.course}
        onRefresh={query.refetch}
        actions={query.data?.enrollment && <OutlineActions courseId={courseId} />}
      >
        <QueryState
          query={query}
          skeleton={<ContentSkeleton />}
          errorTitle={t('learning.courseErrorTitle')}
        >
          {(content) => (
            <>
              <CourseSummary content={content} />
              <OutlineSections key={section} content={content} initialSection={section} />
            </>
          )}
        </QueryState>
      </CoverScrollView>
      {query.data && <ContinueBar content={query.data} />}
    </Screen>
  );
}
