import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { QuestionsSheet, type QuestionsSheetProps } from './QuestionsSheet';

export function QuestionsButton(
  props: Pick<QuestionsSheetProps, 'source' | 'getPosition'>,
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={MessageCircle}
        label={t('questions.title')}
        onPress={() => setIsOpen(true)}
      />
      <QuestionsSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
