import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModuleDownloadButton } from '@/components/downloads/ModuleDownloadButton';
import { useModuleAvailability } from '@/components/downloads/use-module-availability';
import { EmptyState } from '@/components/layout/EmptyState';
import { ModuleChangeBadge } from '@/components/notifications/ChangeBadges';
import { SyncMark } from '@/components/sync/SyncMark';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import {
  findCurrentModule,
  listModuleMilestones,
  type ContentProps,
  type ModuleProps,
} from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';
import { ModuleMarker } from './ModuleMarker';

function ModuleRow({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const openModule = useOpenModule(module.courseId);
  const availability = useModuleAvailability(module);
  const milestone = listModuleMilestones(content, module).find(({ completedAt }) => !completedAt);
  return (
    <ListRow
      title={module.title}
      subtitle={joinDetails([
        t('learning.materialCount', { count: module.materials.length }),
        availability,
        milestone && t('learning.milestoneOn', { date: formatDate(milestone.dueDate) }),
      ])}
      leading={<ModuleMarker content={content} module={module} />}
      control={<ModuleDownloadButton courseId={module.courseId} module={module} />}
      onPress={() => openModule(module.id)}
    >
      <ModuleChangeBadge materials={module.materials} />
      <SyncMark recordId={module.id} className="mt-1" />
    </ListRow>
  );
}

export function ModuleList({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  if (content.modules.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('learning.noModulesTitle')}
        description={t('learning.noModulesDescription')}
      />
    );
  }
  const currentModule = findCurrentModule(content);
  return (
    <ListGroup>
      {content.modules.map((module) => (
        <View
          key={module.id}
          className={module === currentModule ? 'bg-primary-subtle' : 'bg-card'}
        >
          <ModuleRow content={content} module={module} />
        </View>
      ))}
    </ListGroup>
  );
}
