import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { groupThreads } from '@/components/comments/comment-threads';
import type { Submission } from '@/services/generated/api';
import type { ReviewState } from '../use-review-state';
import { ThreadRow } from './ThreadRow';

interface CommentListProps {
  submission: Submission;
  state: ReviewState;
  /** Scrolls with the comments, above them. */
  children: ReactNode;
}

/** Scrolls to the selected comment, and to one that has just been added. */
export function CommentList({ submission, state, children }: CommentListProps): ReactElement {
  const { selectedId } = state;
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map(submission.comments.map(({ id }) => [id, 0])));

  useEffect(() => {
    if (selectedId) scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(selectedId) });
  }, [selectedId]);

  function storeOffset(id: string, y: number): void {
    if (id === selectedId || !offsetsRef.current.has(id)) scrollViewRef.current?.scrollTo({ y });
    offsetsRef.current.set(id, y);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="h-[88px] shrink grow"
      contentContainerClassName="px-5 pb-1 pt-3"
    >
      {children}
      {groupThreads(submission.comments).map((thread) => (
        <View
          key={thread.root.id}
          onLayout={({ nativeEvent }) => storeOffset(thread.root.id, nativeEvent.layout.y)}
        >
          <ThreadRow
            submission={submission}
            thread={thread}
            draft={state.draft}
            visibleItemId={state.item.id}
            isSelected={thread.root.id === selectedId}
            onPress={() => state.toggleSelection(thread.root.id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
