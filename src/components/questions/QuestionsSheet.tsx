import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui/Sheet';
import { AskSheet, type QuestionSource, type QuestionTarget } from './AskSheet';
import { QuestionList } from './QuestionList';
import { useOpenQuestion } from './use-open-question';

export interface QuestionsSheetProps {
  source: QuestionSource;
  /** The position of a new question. */
  getPosition(): number;
  isOpen: boolean;
  onClose(): void;
}

/** A material's questions, and the form for a new one. */
export function QuestionsSheet({
  source,
  getPosition,
  isOpen,
  onClose,
}: QuestionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const openQuestion = useOpenQuestion(onClose);
  const [target, setTarget] = useState<QuestionTarget | null>(null);

  function openForm(): void {
    onClose();
    setTarget({ ...source, position: getPosition() });
  }

  return (
    <>
      <Sheet title={t('questions.title')} isOpen={isOpen} onClose={onClose}>
        <QuestionList materialId={source.material.id} onAsk={openForm} onOpen={openQuestion} />
      </Sheet>
      <AskSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}
