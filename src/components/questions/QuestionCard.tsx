import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMessageTime } from '@/lib/format-message-time';
import { joinDetails } from '@/lib/join-details';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Question } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useIsLargeText } from '@/theme/font-scaling';
import { isQuestionOpen } from '@server/features/questions/questions.rules';
import { NoteAnchorBadge } from '../notes/NoteAnchorBadge';
import { SyncMark } from '../sync/SyncMark';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function StatusBadge({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const isStaff = useSession().account?.role === 'staff';
  if (useSyncStatus(question.id) !== 'synced') return <SyncMark recordId={question.id} />;
  if (question.studentId === null) return null;
  if (isQuestionOpen(question)) {
    const label = t(isStaff ? 'questions.status.open' : 'questions.status.waiting');
    return <Badge tone="warning" icon={Clock} label={label} />;
  }
  return question.isShared ? (
    <Badge tone="interior" icon={Users} label={t('questions.status.shared')} />
  ) : null;
}

interface QuestionCardProps {
  question: Question;
  /** Names the material, in a list that mixes materials. */
  heading?: string;
  subheading?: string;
  onPress(): void;
}

export function QuestionCard({
  question,
  heading,
  subheading,
  onPress,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const isLargeText = useIsLargeText();
  const lastReply = question.comments.at(-1);
  const formatName = (userId: string | null, name: string): string =>
    userId === account?.id ? t('comments.you') : name;
  const studentName = formatName(
    question.studentId,
    question.studentName ?? t('questions.classmate'),
  );

  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className={isLargeText ? 'w-full' : 'flex-1'}>
          {heading ? (
            <Text variant="caption" numberOfLines={2} className="font-bold">
              {heading}
            </Text>
          ) : null}
          {subheading ? (
            <Text variant="caption" numberOfLines={1}>
              {subheading}
            </Text>
          ) : null}
          <Text variant="caption" color="muted-foreground" numberOfLines={2}>
            {joinDetails([studentName, formatMessageTime(question.createdAt)])}
          </Text>
        </View>
        <NoteAnchorBadge anchor={question} />
      </View>
      <Text variant="label" numberOfLines={4}>
        {question.body}
      </Text>
      {lastReply && (
        <View className="gap-0.5 rounded-input bg-muted px-3.5 py-3">
          <Text variant="caption" className="font-bold">
            {formatName(
              lastReply.authorId,
              lastReply.authorName ?? t('comments.unnamedAuthor.staff'),
            )}
          </Text>
          <Text numberOfLines={3}>{lastReply.body}</Text>
        </View>
      )}
      <StatusBadge question={question} />
    </Card>
  );
}
