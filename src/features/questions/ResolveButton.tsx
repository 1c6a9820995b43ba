import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getQuestionReference, resolveQuestion } from '@/queries/questions/questions.mutations';
import type { Question } from '@/services/generated/api';
import { getLastMessage } from '@server/features/questions/questions.rules';

/** Closes a question without a reply, for example after the student's thanks. */
export function ResolveButton({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const setResolvedMessage = (resolvedMessageId: string | null): Promise<boolean> =>
    enqueueMutation(resolveQuestion, { ...getQuestionReference(question), resolvedMessageId });

  async function closeQuestion(): Promise<void> {
    if (!(await setResolvedMessage(getLastMessage(question).id))) return;
    const action = { label: t('common.draft.undo'), onPress: () => setResolvedMessage(null) };
    showToast({ message: t('questions.resolved'), action });
  }

  return (
    <Button
      variant="muted"
      size="small"
      icon={Check}
      label={t('questions.resolve')}
      onPress={closeQuestion}
      className="self-center"
    />
  );
}
