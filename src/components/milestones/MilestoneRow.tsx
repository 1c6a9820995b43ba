import type { ReactElement, ReactNode } from 'react';
import { useIsStudent } from '@/hooks/use-role';
import { joinDetails } from '@/lib/join-details';
import type { StudentMilestone } from '@/services/generated/api';
import { SyncMark } from '../sync/SyncMark';
import { ListRow } from '../ui/ListRow';
import { DateTile } from './DateTile';
import { describeDueTime, getLocalDueDate } from './deadline';
import { MILESTONE_TONES, type MilestoneStatus } from './milestone-status';
import { MilestoneCheckbox } from './MilestoneCheckbox';
import { useOpenMilestone } from './use-open-milestone';

interface MilestoneRowProps {
  milestone: StudentMilestone;
  status: MilestoneStatus;
  subtitle: string;
  /** Content below the subtitle. */
  children?: ReactNode;
}

/** Has a checkbox for the student, unless a module or a submission completes the milestone. */
export function MilestoneRow({
  milestone,
  status,
  subtitle,
  children,
}: MilestoneRowProps): ReactElement {
  const isStudent = useIsStudent();
  const openMilestone = useOpenMilestone();
  const { id, title, moduleId, requiresSubmission } = milestone;
  const hasCheckbox = isStudent && !moduleId && !requiresSubmission;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([subtitle, describeDueTime(milestone)])}
      leading={<DateTile date={getLocalDueDate(milestone)} tone={MILESTONE_TONES[status]} />}
      hasChevron={!hasCheckbox}
      onPress={() => openMilestone(milestone)}
      control={hasCheckbox && <MilestoneCheckbox milestone={milestone} />}
    >
      {children}
      <SyncMark recordId={requiresSubmission ? id : (moduleId ?? id)} className="mt-1" />
    </ListRow>
  );
}
