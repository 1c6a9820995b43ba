import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Submission } from '@/services/generated/api';
import { CommentComposer } from './comments/CommentComposer';
import { CommentList } from './comments/CommentList';
import { SubmissionDetails } from './comments/SubmissionDetails';
import { GradingControls } from './grading/GradingControls';
import { ReviewBar } from './grading/ReviewBar';
import type { ReviewState } from './use-review-state';

interface ReviewPanelProps {
  submission: Submission;
  state: ReviewState;
  notices: ReactNode;
  hasNext: boolean;
  onContinue(): void;
}

/** The comments, above either the grade or the comment that is being written. */
export function ReviewPanel({
  submission,
  state,
  notices,
  ...barProps
}: ReviewPanelProps): ReactElement {
  const { item, draft } = state;

  return (
    <>
      <CommentList submission={submission} state={state}>
        <View className="gap-2">
          {notices}
          {item.caption ? <Text variant="label">{item.caption}</Text> : null}
          <SubmissionDetails submission={submission} />
        </View>
      </CommentList>
      {draft.isOpen ? (
        <CommentComposer submission={submission} draft={draft} />
      ) : (
        <>
          <GradingControls submission={submission} onAddComment={() => draft.updateAnchor({})} />
          <ReviewBar submission={submission} {...barProps} />
        </>
      )}
    </>
  );
}
