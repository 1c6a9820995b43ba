import type { ReactElement, ReactNode } from 'react';
import { useIsStudent } from '@/hooks/use-role';
import type { StudentMilestone } from '@/services/generated/api';
import { SyncMark } from '../sync/SyncMark';
import { ListRow } from '../ui/ListRow';
import { DateTile } from './DateTile';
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

/** A milestone with a module opens it. One without has a checkbox for the student. */
export function MilestoneRow({
  milestone,
  status,
  subtitle,
  children,
}: MilestoneRowProps): ReactElement {
  const isStudent = useIsStudent();
  const openMilestone = useOpenMilestone();
  const { id, title, dueDate, moduleId } = milestone;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<DateTile date={dueDate} tone={MILESTONE_TONES[status]} />}
      hasChevron={moduleId !== null}
      onPress={moduleId ? () => openMilestone(milestone) : undefined}
      control={!moduleId && isStudent && <MilestoneCheckbox milestone={milestone} />}
    >
      {children}
      <SyncMark recordId={moduleId ?? id} className="mt-1" />
    </ListRow>
  );
}
