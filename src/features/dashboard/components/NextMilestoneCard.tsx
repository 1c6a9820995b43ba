import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { useToday } from '@/hooks/use-today';
import type { Dashboard } from '@/services/generated/api';
import { selectNextMilestone } from '@server/features/milestones/milestones.rules';
import { findEnrollment } from '../dashboard-selectors';
import { NextMilestoneRow } from './NextMilestoneRow';
import { ScheduleRow } from './ScheduleRow';

export function NextMilestoneCard({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const today = useToday();
  const { milestones } = dashboard;
  if (milestones.length === 0) return null;

  const { nextMilestone, overdueCount } = selectNextMilestone(milestones, today);
  return (
    <ListGroup>
      {nextMilestone && (
        <NextMilestoneRow
          milestone={nextMilestone}
          courseTitle={findEnrollment(dashboard, nextMilestone.courseId)?.course.title}
        />
      )}
      <ScheduleRow
        openCount={milestones.filter(({ completedAt }) => !completedAt).length}
        overdueCount={overdueCount}
      />
    </ListGroup>
  );
}
