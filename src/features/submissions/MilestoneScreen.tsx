import { useFocusEffect, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { MarkdownList } from '@/components/markdown/MarkdownList';
import { parseLesson } from '@/components/markdown/parse-lesson';
import { useChecklist } from '@/components/markdown/use-checklist';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import { MilestoneBar } from './milestone/MilestoneBar';
import { MilestoneFooter } from './milestone/MilestoneFooter';
import { MilestoneSummary } from './milestone/MilestoneSummary';
import { MilestoneLoader, type MilestoneProps } from './MilestoneLoader';
import { useMilestoneVersions } from './use-milestone-versions';

function MilestoneDetails({
  query,
  ...props
}: MilestoneProps & { query: SavedQuery<unknown> }): ReactElement {
  const { content, milestone } = props;
  const { id, courseId, title, instructions } = milestone;
  const { t } = useTranslation();
  const submissionsQuery = useOwnSubmissions();
  const versions = useMilestoneVersions(milestone.id);
  const blocks = useMemo(() => parseLesson(title, instructions ?? ''), [title, instructions]);
  const checklist = useChecklist({ resource: 'milestones', id, courseId, title }, blocks);
  const refetchQueries = (): Promise<unknown> =>
    Promise.all([query.refetch(), content.enrollment && submissionsQuery.refetch()]);
  const { refreshControl } = useScrollProps(refetchQueries);
  useFocusEffect(query.refetchIfStale);
  useFocusEffect(submissionsQuery.refetchIfStale);

  return (
    <Screen>
      <ScreenHeader title={t('submissions.milestone.title')} subtitle={content.course.title} />
      <MarkdownList
        // Resets the scroll position, so that the state of a new version is in view.
        key={versions.nextVersion}
        blocks={blocks}
        images={milestone.images}
        checklist={checklist}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-4">
            <SyncBanner hasRefreshError={query.error !== null} onRetry={refetchQueries} />
            <MilestoneSummary {...props} versions={versions} />
          </View>
        }
        ListFooterComponent={<MilestoneFooter {...props} />}
      />
      {content.enrollment && <MilestoneBar milestone={milestone} versions={versions} />}
    </Screen>
  );
}

export function MilestoneScreen({
  route,
}: StaticScreenProps<{ courseId: string; milestoneId: string }>): ReactElement {
  return (
    <MilestoneLoader {...route.params}>
      {(props, query) => <MilestoneDetails {...props} query={query} />}
    </MilestoneLoader>
  );
}
