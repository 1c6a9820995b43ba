import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentRow } from '@/components/comments/CommentRow';
import { CommentThread } from '@/components/comments/CommentThread';
import { Notice } from '@/components/ui/Notice';
import { useIsStaff } from '@/hooks/use-role';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import { buildComment } from '@/queries/submissions/build-comment';
import type { Question } from '@/services/generated/api';
import { isQuestionOpen } from '@server/features/questions/questions.rules';
import { ResolveButton } from './ResolveButton';
import { SharingCard } from './SharingCard';
import { SourceCard } from './SourceCard';
import { useReplyActions } from './use-reply-actions';

export function QuestionThread({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const actions = useReplyActions(question);
  const { id, studentId, studentName, body, createdAt, comments } = question;
  useMarkSubjectRead(id);
  // The question's sync status also covers its replies, which have their own marks.
  const isUnsent = useUnsentEdits().some(({ recordId }) => recordId === id);
  const firstComment = buildComment(
    { id: studentId ?? id, fullName: studentName ?? t('questions.classmate'), role: 'student' },
    { id, body, createdAt },
  );

  return (
    <>
      <SourceCard question={question} />
      <CommentRow comment={firstComment} hasSyncMark={isUnsent} />
      {comments.length > 0 && <CommentThread comments={comments} actions={actions} />}
      {isStaff && <SharingCard question={question} />}
      {isStaff && isQuestionOpen(question) && <ResolveButton question={question} />}
      {!isStaff && studentId !== null && question.isShared && (
        <Notice tone="interior" icon={Users} message={t('questions.sharedNotice')} />
      )}
    </>
  );
}
