import { useFocusEffect } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { useApplicationCounts, useApplications } from '@/queries/enrollments/enrollments';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationsSkeleton } from './ApplicationsSkeleton';
import { BulkApproval } from './BulkApproval';
import { CourseFilter } from './CourseFilter';

export function ApplicationList(): ReactElement {
  const { t } = useTranslation();
  const counts = useApplicationCounts();
  const courses = counts.data?.courses ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  // The filter ends with the course's last application.
  const courseId = courses.find(({ id }) => id === selectedId)?.id;
  const applications = useApplications(courseId);
  useFocusEffect(counts.refetchIfStale);

  return (
    <QueryList
      query={{
        ...applications,
        refetch: () => Promise.all([applications.refetch(), counts.refetch()]),
      }}
      errorTitle={t('roster.applications.errorTitle')}
      header={
        <>
          {courses.length > 1 && (
            <CourseFilter courses={courses} courseId={courseId} onChange={setSelectedId} />
          )}
          <BulkApproval applications={applications.data ?? []} />
        </>
      }
      skeleton={<ApplicationsSkeleton />}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('roster.applications.emptyTitle')}
          description={t('roster.applications.emptyDescription')}
        />
      }
      keyExtractor={(application) => application.id}
      renderItem={({ item }) => (
        <View className="pb-4">
          {/* The key keeps a recycled cell from showing another application's error. */}
          {item.student && (
            <ApplicationCard key={item.id} application={item} student={item.student} />
          )}
        </View>
      )}
      {...getPagingProps(applications)}
    />
  );
}
