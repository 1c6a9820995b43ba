import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteQuestion, getQuestionReference } from '@/queries/questions/questions.mutations';
import type { Question } from '@/services/generated/api';

export function DeleteQuestionButton({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsOpen(false);
    const payload = {
      ...getQuestionReference(question),
      expectedChildIds: question.comments.map(({ id }) => id),
    };
    if (await enqueueMutation(deleteQuestion, payload)) navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('questions.delete')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('questions.deleteTitle')}
        description={t('questions.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
