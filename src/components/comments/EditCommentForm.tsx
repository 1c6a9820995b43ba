import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/services/generated/api';
import { DraftNotice } from '../forms/DraftNotice';
import { FormTextField } from '../forms/FormTextField';
import { useEditorForm } from '../forms/use-editor-form';
import { Button } from '../ui/Button';
import { createBodyRules } from './comment-body-rules';
import type { CommentActions } from './use-comment-actions';

interface EditCommentFormProps {
  comment: Comment;
  actions: CommentActions;
  onSaved(): void;
}

export function getEditDraftId(commentId: string): string {
  return `comment-${commentId}`;
}

export function EditCommentForm({ comment, actions, onSaved }: EditCommentFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: getEditDraftId(comment.id),
    savedValues: { body: comment.body },
    parseValues: ({ body }) => ({ body: body.trim() }),
    enqueueEdit: ({ expectedValues }, { body }) =>
      actions.editComment(comment.id, body, expectedValues.body ?? comment.body),
    onSaved,
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        control={form.control}
        name="body"
        rules={createBodyRules(comment.strokes !== null)}
        label={t('comments.field')}
        autoFocus
        multiline
        className="max-h-44"
      />
      <Button label={t('common.save')} onPress={submission.run} />
    </>
  );
}
