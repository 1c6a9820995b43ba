import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { describeDueDate, MILESTONE_TONES, type MilestoneStatus } from './milestone-status';

interface MilestoneBadgeProps {
  status: MilestoneStatus;
  dueDate: string;
}

export function MilestoneBadge({ status, dueDate }: MilestoneBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'later') return null;
  return (
    <Badge
      tone={MILESTONE_TONES[status]}
      icon={status === 'done' ? Check : undefined}
      label={
        status === 'soon'
          ? t('learning.milestone.due', { date: describeDueDate(dueDate) })
          : t(`learning.milestone.${status}`)
      }
      className="mt-1"
    />
  );
}
