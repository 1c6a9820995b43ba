import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { joinDetails } from '@/lib/join-details';
import { getViewerMilestoneStatus, type ContentProps } from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';

export function MilestoneList({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const openModule = useOpenModule(content.course.id);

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
        return (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            status={getViewerMilestoneStatus(content, milestone)}
            subtitle={joinDetails([
              t('learning.milestone.week', { week: milestone.dueWeek }),
              module?.title,
            ])}
            onPress={module && (() => openModule(module.id))}
          />
        );
      })}
    </ListGroup>
  );
}
