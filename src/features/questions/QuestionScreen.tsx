import type { StaticScreenProps } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { ReplyBar } from '@/components/comments/ReplyBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useQuestion } from '@/queries/questions/questions';
import type { Question } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { DeleteQuestionButton } from './DeleteQuestionButton';
import { QuestionThread } from './QuestionThread';
import { useReplyActions } from './use-reply-actions';

function QuestionReplyBar({
  question,
  onSent,
}: {
  question: Question;
  onSent(): void;
}): ReactElement {
  const { addReply } = useReplyActions(question);

  async function sendReply(body: string): Promise<boolean> {
    const isQueued = await addReply(body);
    if (isQueued) onSent();
    return isQueued;
  }

  return <ReplyBar draftId={`question-reply-${question.id}`} onSend={sendReply} />;
}

export function QuestionScreen({ route }: StaticScreenProps<{ questionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const query = useQuestion(route.params.questionId);
  const question = query.data;
  const scrollViewRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();

  function showLastReply(): void {
    Keyboard.dismiss();
    requestAnimationFrame(scrollToEnd);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('questions.question')}
        subtitle={question?.courseTitle}
        actions={
          question &&
          question.studentId === account?.id && <DeleteQuestionButton question={question} />
        }
      />
      <ScreenScrollView
        ref={scrollViewRef}
        onRefresh={query.refetch}
        keyboardDismissMode="on-drag"
        // The keyboard shortens the list, which would hide the message that is being answered.
        onLayout={() => isKeyboardVisible && scrollToEnd()}
      >
        <QueryState
          query={query}
          skeleton={<SkeletonRows rowCount={3} />}
          errorTitle={t('questions.errorTitle')}
        >
          {(data) =>
            data ? (
              <QuestionThread question={data} />
            ) : (
              <EmptyState
                icon={MessageCircleOff}
                tone="neutral"
                title={t('questions.goneTitle')}
                description={t('questions.goneDescription')}
              />
            )
          }
        </QueryState>
      </ScreenScrollView>
      {question?.studentId ? (
        <QuestionReplyBar key={question.id} question={question} onSent={showLastReply} />
      ) : null}
    </Screen>
  );
}
