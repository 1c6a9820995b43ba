import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupThreads } from '@/components/comments/comment-threads';
import { ReplyBar } from '@/components/comments/ReplyBar';
import { useCommentActions } from '@/components/comments/use-comment-actions';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { formatDate } from '@/lib/dates';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import { findSummaryThread } from './feedback-rows';
import { FeedbackList } from './FeedbackList';
import { ItemViewer } from './ItemViewer';
import { useFeedbackSelection, type FeedbackSource } from './use-feedback-selection';
import { VersionTabs } from './VersionTabs';
import { useIsViewerFixed } from './viewer-layout';

/** The work stays in view above its comments, so that a marker and its thread are seen together. */
export function FeedbackViewer({
  query,
  ...source
}: FeedbackSource & { query: SavedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useFeedbackSelection(source);
  const { version, thread, threadVersion } = selection;
  const { courseId, milestoneId, milestoneTitle, returnedAt } = version;
  const isViewerFixed = useIsViewerFixed(selection.comparedVersion !== undefined);
  const { addComment } = useCommentActions(threadVersion);
  const replyThread = thread ?? findSummaryThread(groupThreads(threadVersion.comments));
  const replyLabel = thread?.number
    ? t('submissions.feedback.replyTo', { number: thread.number })
    : undefined;

  useMarkSubjectRead(...(version.returnedAt ? [version.id] : []));

  return (
    <Screen>
      <ScreenHeader
        title={milestoneTitle}
        subtitle={
          returnedAt
            ? t('submissions.feedback.returnedOn', { date: formatDate(returnedAt) })
            : t('submissions.itemCount', { count: version.items.length })
        }
        actions={
          <IconButton
            icon={Flag}
            label={t('submissions.feedback.openMilestone')}
            onPress={() =>
              navigation.navigate('Milestone', { courseId, milestoneId }, { pop: true })
            }
          />
        }
      />
      <VersionTabs versions={source.versions} selection={selection} />
      {isViewerFixed && <ItemViewer selection={selection} />}
      <FeedbackList query={query} selection={selection} latestId={source.versions[0]?.id}>
        {!isViewerFixed && (
          <View className="-mx-5">
            <ItemViewer selection={selection} isInScrollView />
          </View>
        )}
      </FeedbackList>
      {threadVersion.returnedAt && (
        <ReplyBar
          key={threadVersion.id}
          draftId={`submission/${threadVersion.id}/reply`}
          label={replyLabel}
          caption={replyLabel ?? t('submissions.feedback.replyToOverall')}
          onSend={(body) => addComment({ body, parentId: replyThread?.root.id ?? null })}
        />
      )}
    </Screen>
  );
}
