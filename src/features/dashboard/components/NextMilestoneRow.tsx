import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '@/components/milestones/DateTile';
import { describeDueTime, getLocalDueDate } from '@/components/milestones/deadline';
import { describeDueDate, getMilestoneStatus } from '@/components/milestones/milestone-status';
import { useOpenMilestone } from '@/components/milestones/use-open-milestone';
import { joinDetails } from '@/lib/join-details';
import type { StudentMilestone } from '@/services/generated/api';
import { StatusRow } from './StatusRow';

interface NextMilestoneRowProps {
  milestone: StudentMilestone;
  courseTitle: string | undefined;
}

export function NextMilestoneRow({ milestone, courseTitle }: NextMilestoneRowProps): ReactElement {
  const { t } = useTranslation();
  const openMilestone = useOpenMilestone();
  const isOverdue = getMilestoneStatus(milestone) === 'overdue';
  const tone = isOverdue ? 'danger' : 'warning';

  const dueDate = getLocalDueDate(milestone);
  return (
    <StatusRow
      leading={<DateTile date={dueDate} tone={tone} />}
      status={joinDetails([
        t(isOverdue ? 'learning.milestone.overdue' : 'dashboard.nextMilestone'),
        describeDueDate(dueDate),
      ])}
      tone={tone}
      title={milestone.title}
      detail={joinDetails([courseTitle, describeDueTime(milestone)])}
      onPress={() => openMilestone(milestone)}
    />
  );
}
