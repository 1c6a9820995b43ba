import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { EmptyState } from '@/components/layout/EmptyState';
import { SortableWorkGrid } from '@/components/projects/SortableWorkGrid';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PickedFile } from '@/device/pickers';
import { joinDetails } from '@/lib/join-details';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import { reorderWorkItems } from '@/queries/work-items.mutations';
import type { Project } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { PreparingTile } from './PreparingTile';

const MAX_ITEM_COUNT = PROJECT_LIMITS.itemCount.max;

interface WorkSectionProps {
  project: Project;
  /** Picked files that are still being converted. */
  preparingFiles: PickedFile[];
  scrollRef: AnimatedRef<ScrollView>;
}

export function WorkSection({
  project,
  preparingFiles,
  scrollRef,
}: WorkSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { id: projectId, title: projectTitle, items } = project;
  const incomingFiles = preparingFiles.slice(0, Math.max(0, MAX_ITEM_COUNT - items.length));

  if (items.length + incomingFiles.length === 0) {
    return (
      <EmptyState
        icon={Camera}
        title={t('projects.work.emptyTitle')}
        description={t('projects.work.emptyDescription')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('projects.work.title')}
        detail={joinDetails([
          t('projects.work.position', { position: items.length, total: MAX_ITEM_COUNT }),
          items.length > 1 && t('projects.work.reorderHint'),
        ])}
      />
      <SortableWorkGrid
        items={items}
        scrollRef={scrollRef}
        renderBadge={(index) =>
          index === 0 && <Badge tone="primary" label={t('projects.work.cover')} />
        }
        trailingTiles={incomingFiles.map((file) => (
          <PreparingTile key={file.uri} file={file} />
        ))}
        onPressItem={({ id }) => navigation.navigate('WorkItem', { projectId, itemId: id })}
        onReorder={(itemIds) =>
          enqueueMutation(reorderWorkItems, { projectId, projectTitle, itemIds })
        }
      />
    </>
  );
}
