import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCatalogueState } from '@/components/EmptyCatalogueState';
import { QueryState } from '@/components/layout/QueryState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useConsoleOverview } from '@/queries/console/console';
import { useNotifications } from '@/queries/notifications/notifications';
import { TaskRows } from './TaskRows';
import { TutoredCourseCard } from './TutoredCourseCard';

interface TodaySectionProps {
  onOpenSection(section: 'courses' | 'applications'): void;
}

export function TodaySection({ onOpenSection }: TodaySectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useConsoleOverview();
  const notificationsQuery = useNotifications();

  return (
    <ScreenScrollView
      onRefresh={() => Promise.all([query.refetch(), notificationsQuery.refetch()])}
    >
      <QueryState
        query={query}
        errorTitle={t('today.errorTitle')}
        skeleton={
          <>
            <Skeleton className="h-[276px] rounded-card" />
            <Skeleton className="h-6 w-1/3" />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {(overview) =>
          overview.isCatalogueEmpty ? (
            <EmptyCatalogueState />
          ) : (
            <>
              <TaskRows
                overview={overview}
                onOpenApplications={() => onOpenSection('applications')}
              />
              <SectionHeader
                title={t('today.courses.title')}
                action={{
                  label: t('today.courses.showAll'),
                  accessibilityLabel: t('today.courses.showAllLabel'),
                  onPress: () => onOpenSection('courses'),
                }}
              />
              {overview.courses.length === 0 && (
                <Text color="muted-foreground">{t('today.courses.empty')}</Text>
              )}
              {overview.courses.map((course) => (
                <TutoredCourseCard key={course.id} course={course} />
              ))}
            </>
          )
        }
      </QueryState>
    </ScreenScrollView>
  );
}
