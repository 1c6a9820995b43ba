import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLongTitle } from '@/components/layout/is-long-title';
import { getLocalDueDate } from '@/components/milestones/deadline';
import { MILESTONE_TONES } from '@/components/milestones/milestone-status';
import { useOpenMilestone } from '@/components/milestones/use-open-milestone';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateAs } from '@/lib/dates';
import {
  getModuleNumber,
  getViewerMilestoneStatus,
  listModuleMilestones,
  type ModuleProps,
} from '../content-selectors';

const MILESTONE_DETAIL_KEYS = {
  overdue: 'wasDue',
  soon: 'due',
  later: 'due',
  done: 'done',
} as const;

export function ModuleSummary({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const openMilestone = useOpenMilestone();
  const { id, title, summary, completedAt } = module;
  return (
    <>
      <View className="gap-1.5">
        <View className="min-h-7 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="overline" color="primary" className="grow">
            {t('learning.modulePosition', {
              number: getModuleNumber(content, module),
              moduleCount: content.modules.length,
            })}
          </Text>
          {completedAt && (
            <Badge
              tone="primary"
              icon={Check}
              label={t('learning.completedOn', { date: formatDate(completedAt) })}
            />
          )}
        </View>
        <Text role="heading" variant={isLongTitle(title) ? 'heading' : 'title'} className="-mt-1">
          {title}
        </Text>
        {summary ? <Text color="muted-foreground">{summary}</Text> : null}
        <SyncMark recordId={id} className="mt-1" />
      </View>
      {listModuleMilestones(content, module).map((milestone) => {
        const status = getViewerMilestoneStatus(content, milestone);
        const date = formatDateAs(getLocalDueDate(milestone), 'EEE d MMM');
        return (
          <Notice
            key={milestone.id}
            tone={MILESTONE_TONES[status]}
            icon={Flag}
            message={milestone.title}
            detail={t(`learning.milestone.${MILESTONE_DETAIL_KEYS[status]}`, { date })}
            onPress={() => openMilestone(milestone)}
          />
        );
      })}
    </>
  );
}
