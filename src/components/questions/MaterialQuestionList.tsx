import type { ReactElement } from 'react';
import type { Material } from '@/services/generated/api';
import { QuestionList } from './QuestionList';
import { useOpenQuestion } from './use-open-question';

interface MaterialQuestionListProps {
  material: Pick<Material, 'id'>;
  /** Adds a student's "Ask a question" button. */
  onAsk?(): void;
  /** Runs before a question's screen opens. */
  onOpen?(): void;
}

export function MaterialQuestionList({
  material,
  onAsk,
  onOpen,
}: MaterialQuestionListProps): ReactElement {
  return <QuestionList materialId={material.id} onAsk={onAsk} onOpen={useOpenQuestion(onOpen)} />;
}
