import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCard } from '@/components/CourseCard';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { useCatalogue, type CourseFilter } from '@/queries/courses/catalogue';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { CatalogueEmptyState } from './components/CatalogueEmptyState';
import { CatalogueFilters } from './components/CatalogueFilters';
import { CatalogueHeader, VisitorTitle } from './components/CatalogueHeader';
import { CatalogueSkeleton } from './components/CatalogueSkeleton';
import { useEnrollmentRefresh } from './hooks/use-enrollment-refresh';

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CourseFilter>({});
  const catalogue = useEnrollmentRefresh(useCatalogue(filter));
  const enrollments = useDashboard().data?.enrollments;
  const statusByCourseId = new Map(enrollments?.map(({ courseId, status }) => [courseId, status]));

  return (
    <Screen>
      <CatalogueHeader />
      <QueryList
        query={catalogue}
        errorTitle={t('catalogue.errorTitle')}
        header={
          <>
            <VisitorTitle />
            <CatalogueFilters filter={filter} onChange={setFilter} />
          </>
        }
        skeleton={<CatalogueSkeleton />}
        emptyState={
          <CatalogueEmptyState catalogue={catalogue} onClearFilter={() => setFilter({})} />
        }
        keyExtractor={(course) => course.id}
        renderItem={({ item: course }) => (
          <View className="pb-4">
            <CourseCard course={course} enrollmentStatus={statusByCourseId.get(course.id)} />
          </View>
        )}
        {...getPagingProps(catalogue)}
      />
    </Screen>
  );
}
