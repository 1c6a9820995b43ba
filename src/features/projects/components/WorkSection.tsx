import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type { FilePicker } from '@/components/picker/use-file-picker';
import { PreparingTile } from '@/components/projects/PreparingTile';
import { SortableWorkGrid } from '@/components/projects/SortableWorkGrid';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinDetails } from '@/lib/join-details';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useRefusedItems } from '@/queries/projects/refused-files';
import { reorderWorkItems } from '@/queries/projects/work-items.mutations';
import type { Project } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { FirstWorkPrompt } from './FirstWorkPrompt';
import { RefusedTile } from './RefusedTile';

const MAX_ITEM_COUNT = PROJECT_LIMITS.itemCount.max;

interface WorkSectionProps {
  project: Project;
  picker: FilePicker;
  scrollRef: AnimatedRef<ScrollView>;
}

export function WorkSection({
  project,
  picker: { preparingFiles, pickFromSource },
  scrollRef,
}: WorkSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { id: projectId, title: projectTitle, items } = project;
  const incomingFiles = preparingFiles.slice(0, Math.max(0, MAX_ITEM_COUNT - items.length));
  const refusedItems = useRefusedItems(projectId);
  const uncaptionedItem = items.find(({ caption }) => !caption);
  const trailingTiles = [
    ...incomingFiles.map((file) => <PreparingTile key={file.uri} file={file} />),
    ...refusedItems.map((item) => <RefusedTile key={item.id} item={item} />),
  ];

  if (items.length + trailingTiles.length === 0) return <FirstWorkPrompt onPick={pickFromSource} />;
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
        trailingTiles={trailingTiles}
        onPressItem={({ id }) => navigation.navigate('WorkItem', { projectId, itemId: id })}
        onReorder={(itemIds) =>
          enqueueMutation(reorderWorkItems, { projectId, projectTitle, itemIds })
        }
      />
      {uncaptionedItem && (
        <Button
          variant="tinted"
          size="small"
          icon={Pencil}
          label={t('projects.work.addCaptions')}
          onPress={() =>
            navigation.navigate('WorkItem', {
              projectId,
              itemId: uncaptionedItem.id,
              isEditingCaption: true,
            })
          }
          className="self-center"
        />
      )}
    </>
  );
}
