import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useCourseContent } from '@/queries/courses/course-content';
import type { ContentMilestone, CourseContent } from '@/services/generated/api';
import { DeliveryCard } from './milestone/DeliveryCard';
import { useMilestoneVersions } from './use-milestone-versions';

export interface MilestoneProps {
  content: CourseContent;
  milestone: ContentMilestone;
}

interface MilestoneLoaderProps {
  courseId: string;
  milestoneId: string;
  children(props: MilestoneProps, query: SavedQuery<CourseContent>): ReactElement;
}

/** Renders `children` with the milestone, or a whole screen that says why there is none. */
export function MilestoneLoader({
  courseId,
  milestoneId,
  children,
}: MilestoneLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCourseContent(courseId);
  const { unsentEdits } = useMilestoneVersions(milestoneId);
  const { data: content, refetch } = query;
  const milestone = content?.milestones.find(({ id }) => id === milestoneId);
  const isMissing = content !== undefined && !milestone;

  // The dashboard can name a milestone that is newer than the saved content.
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  if (content && milestone) return children({ content, milestone }, query);
  return (
    <Screen>
      <ScreenHeader title={t('submissions.milestone.title')} />
      <ScreenScrollView onRefresh={refetch}>
        {unsentEdits.map((edit) => (
          <DeliveryCard key={edit.id} edit={edit} />
        ))}
        <QueryState
          query={query.isFetching || query.error ? { ...query, data: undefined } : query}
          errorTitle={t('submissions.milestone.errorTitle')}
          skeleton={
            <>
              <Skeleton className="h-8 w-3/4" />
              <Skeleton className="h-6 w-1/2" />
              <Skeleton className="h-44 rounded-card" />
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {() => (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('submissions.milestone.missingTitle')}
              description={t('submissions.milestone.missingDescription')}
              action={{
                label: t('submissions.milestone.seeAll'),
                onPress: () =>
                  navigation.navigate(
                    'CourseOutline',
                    { courseId, section: 'milestones' },
                    { pop: true },
                  ),
              }}
            />
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
