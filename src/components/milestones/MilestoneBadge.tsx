import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentMilestone } from '@/services/generated/api';
import { Badge } from '../ui/Badge';
import { getLocalDueDate } from './deadline';
import { describeDueDate, MILESTONE_TONES, type MilestoneStatus } from './milestone-status';

interface MilestoneBadgeProps {
  milestone: StudentMilestone;
  status: MilestoneStatus;
}

export function MilestoneBadge({ milestone, status }: MilestoneBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'later') return null;
  const labels = {
    soon: t('learning.milestone.due', { date: describeDueDate(getLocalDueDate(milestone)) }),
    overdue: t('learning.milestone.overdue'),
    done: t(
      milestone.requiresSubmission ? 'submissions.status.submitted' : 'learning.milestone.done',
    ),
  };
  return (
    <Badge
      tone={MILESTONE_TONES[status]}
      icon={status === 'done' ? Check : undefined}
      label={labels[status]}
      className="mt-1"
    />
  );
}
