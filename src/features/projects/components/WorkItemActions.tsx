import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWorkLabel, isPdfItem } from '@/components/projects/displayed-work';
import { SubmittedCopyNotice } from '@/components/submissions/SubmittedCopyNotice';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteWorkItem, reorderWorkItems } from '@/queries/projects/work-items.mutations';
import type { Project, WorkItem } from '@/services/generated/api';
import { applyOrder } from '@server/features/ordering/ordering.rules';
import { useReferringPortfolioIds } from '../hooks/use-portfolio-count';

export function WorkItemActions({
  project,
  item,
}: {
  project: Project;
  item: WorkItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const portfolioIds = useReferringPortfolioIds([item]);
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const projectEdit = { projectId: project.id, projectTitle: project.title };
  const currentIds = project.items.map(({ id }) => id);
  const index = currentIds.indexOf(item.id);
  // An image that the phone cannot decode has no size until the server has converted it.
  const canCrop = !isPdfItem(item) && item.width !== null;

  async function setCover(): Promise<void> {
    const itemIds = applyOrder(currentIds, [item.id]);
    const isQueued = await enqueueMutation(reorderWorkItems, { ...projectEdit, itemIds });
    if (isQueued) showToast({ message: t('projects.work.coverChanged') });
  }

  const deletion = useAsyncAction(async () => {
    if (currentIds.length === 1) navigation.goBack();
    await enqueueMutation(deleteWorkItem, {
      ...projectEdit,
      id: item.id,
      expectedChildIds: portfolioIds,
    });
  });

  const coverAction: SheetAction = {
    icon: Star,
    label: t('projects.work.makeCover'),
    onPress: setCover,
  };
  const deleteAction: SheetAction = {
    icon: Trash,
    label: t('projects.work.delete'),
    isDestructive: true,
    onPress: () => setSheet('delete'),
  };

  return (
    <>
      {canCrop && (
        <IconButton
          icon={Crop}
          label={t('projects.crop.title')}
          onPress={() =>
            navigation.navigate('CropPhoto', { projectId: project.id, itemId: item.id })
          }
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={() => setSheet(null)}
        title={getWorkLabel({ ...item, caption: null }, index)}
        actions={index === 0 ? [deleteAction] : [coverAction, deleteAction]}
      />
      <ConfirmSheet
        isOpen={sheet === 'delete'}
        onClose={() => setSheet(null)}
        title={t('projects.work.deleteTitle')}
        description={t('projects.work.deleteDescription')}
        confirmLabel={t('projects.work.delete')}
        onConfirm={deletion.run}
      >
        {portfolioIds.length > 0 && (
          <Notice tone="warning" icon={BookOpen} message={t('projects.work.portfolioWarning')} />
        )}
        <SubmittedCopyNotice items={[item]} />
      </ConfirmSheet>
    </>
  );
}
