import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '@/components/milestones/DateTile';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateAs } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Milestone } from '@/services/generated/api';
import { calculateDueDate } from '@server/features/milestones/milestones.rules';

interface CopiedMilestonesProps {
  milestones: Milestone[];
  intakeDate: string;
}

/** The days on which `milestones` fall in a course that starts on `intakeDate`. */
export function CopiedMilestones({
  milestones,
  intakeDate,
}: CopiedMilestonesProps): ReactElement | null {
  const { t } = useTranslation();
  if (!intakeDate || milestones.length === 0) return null;

  return (
    <Field label={t('staff.duplicate.milestoneDates')}>
      <ListGroup>
        {milestones.map(({ id, title, dueWeek, dueDay }) => {
          const dueDate = calculateDueDate(intakeDate, dueWeek, dueDay);
          return (
            <ListRow
              key={id}
              title={title}
              subtitle={joinDetails([
                t('learning.milestone.week', { week: dueWeek }),
                formatDateAs(dueDate, 'EEEE'),
              ])}
              leading={<DateTile date={dueDate} tone="primary" />}
            />
          );
        })}
      </ListGroup>
    </Field>
  );
}
