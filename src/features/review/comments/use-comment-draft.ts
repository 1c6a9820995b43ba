import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Stroke } from '@/components/annotations/annotations';
import { useCommentActions } from '@/components/comments/use-comment-actions';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import type { Comment, Submission } from '@/services/generated/api';
import { COMMENT_LIMITS } from '@server/features/comments/comments.rules';
import {
  appendStroke,
  OVERALL_ANCHOR,
  removeLastAnnotation,
  type CommentAnchor,
} from './comment-anchor';
import { useRecentComments } from './use-recent-comments';

interface DraftValues {
  body: string;
  /** Set while a new comment is being written. */
  anchor: CommentAnchor | null;
  /** Set while a comment is being edited: the comment as it was when the edit began. */
  editedComment: Comment | null;
}

const EMPTY_VALUES: DraftValues = { body: '', anchor: null, editedComment: null };

export interface CommentDraft extends Omit<DraftValues, 'body'> {
  control: Control<DraftValues>;
  isOpen: boolean;
  /** Starts a comment, or moves the one that is being written. */
  updateAnchor(changes: Partial<CommentAnchor>): void;
  addStroke(itemId: string, stroke: Stroke): void;
  undoAnnotation(): void;
  startEditing(comment: Comment): void;
  discardDraft(): void;
  saveDraft(): void;
}

/** The one comment that is being written on `submission`. Typing does not render the caller. */
export function useCommentDraft(submission: Submission): CommentDraft {
  const { t } = useTranslation();
  const showToast = useToast();
  const { addComment, editComment } = useCommentActions(submission);
  const recentComments = useRecentComments();
  const { form } = useDraftForm(`review-comment-${submission.id}`, EMPTY_VALUES);
  const { control } = form;
  const [anchor, editedComment] = useWatch({ control, name: ['anchor', 'editedComment'] });

  function discardDraft(): void {
    const values = form.getValues();
    form.reset(EMPTY_VALUES);
    if (values.body === (editedComment?.body ?? '') && !anchor?.strokes) return;
    showToast({
      message: t(editedComment ? 'common.draft.discarded' : 'review.comments.discarded'),
      action: { label: t('common.draft.undo'), onPress: () => form.reset(values) },
    });
  }

  async function enqueueComment(body: string): Promise<boolean> {
    if (!editedComment) return addComment({ ...anchor, body });
    return body === editedComment.body || editComment(editedComment.id, body, editedComment.body);
  }

  const saveAction = useFormSubmit(form, async (values) => {
    const body = values.body.trim();
    if (!(await enqueueComment(body))) return;
    form.reset(EMPTY_VALUES);
    if (body && !anchor?.parentId) recentComments.addBody(body);
  });

  return {
    control,
    anchor,
    editedComment,
    isOpen: anchor !== null || editedComment !== null,
    updateAnchor: (changes) =>
      form.setValue('anchor', { ...OVERALL_ANCHOR, ...anchor, ...changes }),
    addStroke(itemId, stroke) {
      const count = anchor?.strokes?.length ?? 0;
      if (count === COMMENT_LIMITS.strokeCount.max)
        showToast({ message: t('review.tools.strokeLimit', { count }) });
      else form.setValue('anchor', appendStroke({ ...OVERALL_ANCHOR, ...anchor, itemId }, stroke));
    },
    undoAnnotation() {
      // Typed text outlives its marker, as an overall comment.
      const fallbackAnchor = form.getValues('body') ? OVERALL_ANCHOR : null;
      form.setValue('anchor', (anchor && removeLastAnnotation(anchor)) ?? fallbackAnchor);
    },
    startEditing: (comment) =>
      form.reset({ body: comment.body, anchor: null, editedComment: comment }),
    discardDraft,
    saveDraft: saveAction.run,
  };
}
