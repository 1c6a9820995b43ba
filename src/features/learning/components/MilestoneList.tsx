import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { MilestoneBadge } from '@/components/milestones/MilestoneBadge';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { joinDetails } from '@/lib/join-details';
import { getViewerMilestoneStatus, type ContentProps } from '../content-selectors';

export function MilestoneList({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();

  if (content.milestones.length === 0) {
    return (
      <EmptyState
        icon={Flag}
        title={t('learning.noMilestonesTitle')}
        description={t('learning.noMilestonesDescription')}
      />
    );
  }
  return (
    <ListGroup>
      {content.milestones.map((milestone) => {
        const module = content.modules.find(({ id }) => id === milestone.moduleId);
        const status = getViewerMilestoneStatus(content, milestone);
        return (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            status={status}
            subtitle={joinDetails([
              t('learning.milestone.week', { week: milestone.dueWeek }),
              module?.title,
            ])}
          >
            <MilestoneBadge milestone={milestone} status={status} />
          </MilestoneRow>
        );
      })}
    </ListGroup>
  );
}
