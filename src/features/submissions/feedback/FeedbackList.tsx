import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThreadCard } from '@/components/comments/ThreadCard';
import { useCommentActions } from '@/components/comments/use-comment-actions';
import { ListCell } from '@/components/layout/ListCell';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { SubmissionNote } from '../SubmissionNote';
import { listFeedbackRows, type FeedbackRow } from './feedback-rows';
import { ReviewSummary } from './ReviewSummary';
import type { FeedbackSelection } from './use-feedback-selection';

interface RowContext {
  selection: FeedbackSelection;
  /** The id of the milestone's newest version. */
  latestId: string | undefined;
}

function RowContent({ row, selection, latestId }: RowContext & { row: FeedbackRow }): ReactElement {
  const { submission } = row;
  const actions = useCommentActions(submission);
  if (row.type === 'note') return <SubmissionNote note={submission.note} />;
  if (row.type === 'summary') {
    return (
      <ReviewSummary
        submission={submission}
        thread={row.thread}
        actions={actions}
        isLatest={submission.id === latestId}
      />
    );
  }
  return (
    <ThreadCard
      thread={row.thread}
      items={submission.items}
      actions={actions}
      isSelected={row.key === selection.thread?.root.id}
      onSelect={() => selection.toggleThread(row.key)}
    />
  );
}

/** `children`, then the review and threads of each visible version. Scrolls to the selected thread. */
export function FeedbackList({
  query,
  children,
  ...context
}: RowContext & { query: SavedQuery<unknown>; children: ReactNode }): ReactElement {
  const { visibleVersions, thread } = context.selection;
  const scrollProps = useScrollProps(query.refetch);
  const listRef = useRef<FlashListRef<FeedbackRow>>(null);
  const scrolledIndexRef = useRef(-1);
  const [isLoaded, setIsLoaded] = useState(false);
  const rows = visibleVersions.flatMap(listFeedbackRows);
  const index = rows.findIndex((row) => thread && row.thread?.root.id === thread.root.id);
  const replyCount = thread?.replies.length;

  useEffect(() => {
    if (!isLoaded) return;
    // A newly selected thread shows its start, and one with a new reply its end.
    const viewPosition = index === scrolledIndexRef.current ? 1 : 0;
    scrolledIndexRef.current = index;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true, viewPosition });
  }, [isLoaded, index, replyCount]);

  return (
    <FlashList
      key={visibleVersions.map(({ id }) => id).join()}
      ref={listRef}
      {...scrollProps}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLoaded(true)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View className="gap-2">
          {children}
          <SyncBanner hasRefreshError={query.error !== null} onRetry={query.refetch} />
        </View>
      }
      renderItem={({ item: row }) => (
        <View className="py-1.5">
          <RowContent key={row.key} row={row} {...context} />
        </View>
      )}
    />
  );
}
