import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createBodyRules } from '@/components/comments/comment-body-rules';
import { formatCommentSubject } from '@/components/comments/comment-threads';
import { CommentInput } from '@/components/comments/CommentInput';
import { BottomBar } from '@/components/layout/BottomBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Submission } from '@/services/generated/api';
import { isBlank } from '@server/http/validation.rules';
import { OVERALL_ANCHOR } from './comment-anchor';
import { RecentComments } from './RecentComments';
import type { CommentDraft } from './use-comment-draft';

interface CommentComposerProps {
  submission: Submission;
  draft: CommentDraft;
}

function formatDraftTitle({ comments, items }: Submission, draft: CommentDraft): string {
  if (draft.editedComment) return t('comments.edit');
  const parent = comments.find(({ id }) => id === draft.anchor?.parentId);
  if (!parent) return formatCommentSubject(draft.anchor ?? OVERALL_ANCHOR, items);
  return t('review.comments.replyingTo', { body: parent.body || t('comments.drawingOnly') });
}

/** The bottom bar while a comment is being written. */
export function CommentComposer({ submission, draft }: CommentComposerProps): ReactElement {
  const hasDrawing = Boolean((draft.editedComment ?? draft.anchor)?.strokes);
  const isReply = Boolean(draft.anchor?.parentId);
  const commentLabel = t(`review.comments.${hasDrawing ? 'optionalField' : 'field'}`);
  const { field, fieldState } = useController({
    control: draft.control,
    name: 'body',
    rules: createBodyRules(true),
  });

  return (
    <BottomBar className="gap-0 pt-0">
      <View className="flex-row items-center gap-3">
        <Text variant="control" numberOfLines={1} className="flex-1">
          {formatDraftTitle(submission, draft)}
        </Text>
        <TextButton
          color="muted-foreground"
          label={t('common.cancel')}
          onPress={draft.discardDraft}
        />
      </View>
      {!isReply && <RecentComments typedText={field.value} onChoose={field.onChange} />}
      <CommentInput
        // The keyboard would shrink the image between two strokes.
        autoFocus={!draft.anchor?.strokes}
        label={isReply ? t('comments.reply') : commentLabel}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        sendLabel={isReply ? undefined : t('review.comments.save')}
        canSend={hasDrawing || !isBlank(field.value)}
        onSend={draft.saveDraft}
      />
    </BottomBar>
  );
}
