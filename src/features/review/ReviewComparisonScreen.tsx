import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VersionComparison } from '@/components/annotations/VersionComparison';
import { groupThreads } from '@/components/comments/comment-threads';
import { ThreadCard } from '@/components/comments/ThreadCard';
import { GradeTile } from '@/components/grades/GradeTile';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSubmissionVersions } from '@/queries/submissions/submissions';
import type { Submission } from '@/services/generated/api';
import type { ReviewTarget } from './queries/review-target';

/** The version under review beside another of the student's, with the feedback on both. */
export function ReviewComparisonScreen({ route }: StaticScreenProps<ReviewTarget>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSubmissionVersions(route.params);
  const [otherId, setOtherId] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();

  function openVersion({ id }: Submission): void {
    if (id === route.params.id) navigation.goBack();
    else navigation.dispatch(StackActions.push('Review', { submissionId: id }));
  }

  function renderFeedback({
    id,
    version,
    grade,
    comments,
    items,
  }: Submission): ReactElement | null {
    if (!grade && comments.length === 0) return null;
    return (
      <View key={id} className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="heading" className="flex-1">
            {t('review.versionFeedback', { version })}
          </Text>
          {grade && <GradeTile grade={grade} />}
        </View>
        {groupThreads(comments).map((thread) => (
          <ThreadCard
            key={thread.root.id}
            thread={thread}
            items={items}
            isSelected={thread.root.id === selectedId}
            onSelect={() => setSelectedId(thread.root.id)}
          />
        ))}
      </View>
    );
  }

  function renderComparison(versions: Submission[]): ReactElement {
    const current = versions.find(({ id }) => id === route.params.id);
    const others = versions.filter((version) => version !== current);
    const other = others.find(({ id }) => id === otherId) ?? others[0];
    if (!current || !other) return <EmptyState title={t('errors.not_found')} />;
    const pair: [Submission, Submission] =
      other.version < current.version ? [other, current] : [current, other];

    return (
      <>
        {others.length > 1 && (
          <ChipGroup
            label={t('review.compareWith')}
            options={others.map(({ id, version }) => ({
              value: id,
              label: t('comments.version', { version }),
            }))}
            value={other.id}
            onChange={setOtherId}
          />
        )}
        <VersionComparison
          versions={pair}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onPressItem={openVersion}
        />
        {pair.map(renderFeedback)}
      </>
    );
  }

  return (
    <QueryScreen
      title={t('review.compare')}
      subtitle={query.data?.[0]?.studentName}
      query={query}
      errorTitle={t('review.errorTitle')}
      skeleton={<Skeleton className="aspect-[8/5] rounded-card" />}
    >
      {renderComparison}
    </QueryScreen>
  );
}
