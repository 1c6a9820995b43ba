import type { StaticScreenProps } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { useOpenQuestion } from '@/components/questions/use-open-question';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsStaff } from '@/hooks/use-role';
import { useOpenQuestions, useQuestions } from '@/queries/questions/questions';
import type { Question } from '@/services/generated/api';
import { isQuestionOpen } from '@server/features/questions/questions.rules';

const FILTERS = ['open', 'answered'] as const;

/** The questions of one course or, without `courseId`, of all the user's courses. */
export function QuestionsScreen({
  route,
}: StaticScreenProps<{ courseId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const courseId = route.params?.courseId;
  const isStaff = useIsStaff();
  const openQuestion = useOpenQuestion();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const query = useQuestions();
  const isInScope = (question: Question): boolean => !courseId || question.courseId === courseId;
  const questions = query.data?.filter(isInScope).reverse();
  const questionsByFilter = {
    open: useOpenQuestions().data?.filter(isInScope),
    answered: questions?.filter((question) => !isQuestionOpen(question)),
  };
  const emptyKey = isStaff ? filter : 'student';

  return (
    <Screen>
      <ScreenHeader
        title={t('questions.title')}
        subtitle={courseId && questions?.[0]?.courseTitle}
      />
      {isStaff && (
        <View className="px-5 pb-3">
          <ChipGroup
            label={t('questions.list.filter')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`questions.list.filters.${value}`),
              detail: questionsByFilter[value]?.length.toString(),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <QueryList
        key={filter}
        query={{ ...query, data: isStaff ? questionsByFilter[filter] : questions }}
        skeleton={<SkeletonRows rowCount={3} />}
        errorTitle={t('questions.list.errorTitle')}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            tone="interior"
            title={t(`questions.list.emptyTitle.${emptyKey}`)}
            description={t(`questions.list.emptyDescription.${emptyKey}`)}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <QuestionCard
              question={item}
              heading={item.materialTitle}
              subheading={courseId ? undefined : item.courseTitle}
              onPress={() => openQuestion(item.id)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
