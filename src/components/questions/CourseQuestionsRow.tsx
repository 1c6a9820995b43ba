import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestions } from '@/queries/questions/questions';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Opens a course's questions, including those on deleted materials. Hidden when it has none. */
export function CourseQuestionsRow({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQuestions().data?.filter((question) => question.courseId === courseId).length;
  if (!count) return null;

  return (
    <ListGroup>
      <ListRow
        title={t('questions.title')}
        subtitle={t('questions.questionCount', { count })}
        leading={<IconTile icon={MessageCircle} tone="interior" />}
        hasChevron
        onPress={() => navigation.navigate('Questions', { courseId })}
      />
    </ListGroup>
  );
}
