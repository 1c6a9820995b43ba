import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Milestone } from '@/services/generated/api';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { DateTile } from './DateTile';
import { describeDueDate, MILESTONE_TONES, type MilestoneStatus } from './milestone-status';

interface MilestoneRowProps {
  milestone: Milestone;
  status: MilestoneStatus;
  subtitle: string;
  onPress?(): void;
}

export function MilestoneRow({
  milestone,
  status,
  subtitle,
  onPress,
}: MilestoneRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, dueDate } = milestone;
  const tone = MILESTONE_TONES[status];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<DateTile date={dueDate} tone={tone} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {status !== 'later' && (
        <Badge
          tone={tone}
          icon={status === 'done' ? Check : undefined}
          label={
            status === 'soon'
              ? t('learning.milestone.due', { date: describeDueDate(dueDate) })
              : t(`learning.milestone.${status}`)
          }
          className="mt-1"
        />
      )}
    </ListRow>
  );
}
