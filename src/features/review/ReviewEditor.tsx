import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { isPdfItem } from '@/components/projects/displayed-work';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import type { Submission } from '@/services/generated/api';
import { ImageCanvas } from './canvas/ImageCanvas';
import { PdfCanvas } from './canvas/PdfCanvas';
import type { ReviewTarget } from './queries/review-target';
import { useReviewPrefetch } from './queries/use-review-prefetch';
import { ReviewHeader } from './ReviewHeader';
import { ReviewLayout } from './ReviewLayout';
import { ReviewNotices } from './ReviewNotices';
import { ReviewPanel } from './ReviewPanel';
import { useReviewState } from './use-review-state';

interface ReviewEditorProps {
  submission: Submission;
  versions: SavedQuery<Submission[]>;
  /** The element of `sequence` that identifies `submission`. */
  target: ReviewTarget;
  sequence: ReviewTarget[];
  commentId?: string;
}

export function ReviewEditor({ versions, commentId, ...props }: ReviewEditorProps): ReactElement {
  const { submission, target, sequence } = props;
  const navigation = useNavigation();
  const state = useReviewState(submission, commentId);
  const { item, itemIndex, selectedId } = state;
  const nextTarget = sequence[sequence.indexOf(target) + 1];
  useReviewPrefetch(item, submission.items[itemIndex + 1], nextTarget ?? target);
  useFocusEffect(versions.refetchIfStale);
  useMarkSubjectRead(submission.id);

  function openNextSubmission(): void {
    if (nextTarget) navigation.navigate('Review', { submissionId: nextTarget.id, sequence });
    else navigation.goBack();
  }

  return (
    <Screen>
      <ReviewLayout
        isPanelExpanded={submission.returnedAt !== null && selectedId !== null}
        header={<ReviewHeader {...props} versionCount={versions.data?.length ?? 1} />}
        canvas={
          isPdfItem(item) ? (
            <PdfCanvas key={item.id} submission={submission} state={state} />
          ) : (
            <ImageCanvas submission={submission} state={state} />
          )
        }
        panel={
          <ReviewPanel
            submission={submission}
            state={state}
            notices={<ReviewNotices submission={submission} versions={versions} />}
            hasNext={nextTarget !== undefined}
            onContinue={openNextSubmission}
          />
        }
      />
    </Screen>
  );
}
