import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Backlog, ConsoleOverview } from '@/services/generated/api';
import type { Tone } from '@/theme/tones';
import { describeDay } from './describe-day';
import { useReviewBacklog } from './use-review-backlog';

interface TaskRowProps {
  title: string;
  /** Shown when `count` is not 0. */
  subtitle: string | undefined;
  count: number;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

function TaskRow({ subtitle, count, icon, tone, ...rowProps }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      subtitle={count > 0 ? subtitle : t('today.nothingWaiting')}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Text variant="heading" color={count > 0 ? 'foreground' : 'muted-foreground'}>
          {count}
        </Text>
      }
      hasChevron
    />
  );
}

interface TaskRowsProps {
  overview: ConsoleOverview;
  onOpenApplications(): void;
}

export function TaskRows({ overview, onOpenApplications }: TaskRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewBacklog = useReviewBacklog(overview.unreturnedSubmissions);
  const describeBacklog = ({ oldestAt }: Backlog): string | undefined =>
    oldestAt ? t('today.oldest', { day: describeDay(oldestAt) }) : undefined;

  return (
    <ListGroup>
      <TaskRow
        title={t('today.submissions.title')}
        subtitle={describeBacklog(reviewBacklog)}
        count={reviewBacklog.count}
        icon={Images}
        tone="primary"
        onPress={() => navigation.navigate('UnreturnedSubmissions')}
      />
      <TaskRow
        title={t('today.questions.title')}
        subtitle={describeBacklog(overview.openQuestions)}
        count={overview.openQuestions.count}
        icon={MessageCircle}
        tone="interior"
        onPress={() => navigation.navigate('Questions')}
      />
      <TaskRow
        title={t('today.applications.title')}
        subtitle={t('today.applications.courseCount', { count: overview.applications.courseCount })}
        count={overview.applications.count}
        icon={UserRoundPlus}
        tone="fashion"
        onPress={onOpenApplications}
      />
      <TaskRow
        title={t('today.students.title')}
        subtitle={t('today.students.remind')}
        count={overview.overdueStudents.count}
        icon={ClockAlert}
        tone="warning"
        onPress={() => navigation.navigate('OverdueStudents')}
      />
    </ListGroup>
  );
}
