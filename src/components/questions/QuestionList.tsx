import { sortBy } from 'es-toolkit/array/sortBy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getNotePosition } from '@/domain/note-anchor';
import { useIsStaff } from '@/hooks/use-role';
import { useMaterialQuestions } from '@/queries/questions/questions';
import { ErrorNotice } from '../layout/ErrorNotice';
import { Button } from '../ui/Button';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { QuestionCard } from './QuestionCard';

interface QuestionListProps {
  materialId: string;
  onAsk?(): void;
  onOpen(questionId: string): void;
}

/** A material's questions in reading order. Uses no navigation context, so a sheet can hold it. */
export function QuestionList({ materialId, onAsk, onOpen }: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const { data: questions, error, refetch } = useMaterialQuestions(materialId);

  return (
    <View className="gap-3">
      {questions?.length === 0 && (
        <Text color="muted-foreground">
          {t(`questions.emptyDescription.${isStaff ? 'staff' : 'student'}`)}
        </Text>
      )}
      {onAsk && !isStaff && (
        <Button
          variant="tinted"
          icon={MessageCircle}
          label={t('questions.askQuestion')}
          onPress={onAsk}
        />
      )}
      {!questions &&
        (error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={1} />)}
      {sortBy(questions ?? [], [(question) => getNotePosition(question) ?? 0]).map((question) => (
        <QuestionCard key={question.id} question={question} onPress={() => onOpen(question.id)} />
      ))}
    </View>
  );
}
