import { useNavigation } from '@react-navigation/native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { WorkItem } from '@/services/generated/api';
import { applyOrder } from '@server/features/ordering/ordering.rules';
import {
  addPortfolioItem,
  removePortfolioItem,
  reorderPortfolioItems,
} from '../queries/portfolio-items.mutations';

interface ItemActionsProps {
  item: WorkItem;
  /** Every item of the portfolio. */
  itemIds: string[];
}

export function ItemActions({ item, itemIds }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const [isOpen, setIsOpen] = useState(false);
  const index = itemIds.indexOf(item.id);

  const saveOrder = (ids: string[]): Promise<boolean> =>
    enqueueMutation(reorderPortfolioItems, { itemIds: ids });

  async function restoreItem(): Promise<void> {
    if (await enqueueMutation(addPortfolioItem, { itemId: item.id })) await saveOrder(itemIds);
  }

  async function removeItem(): Promise<void> {
    navigation.goBack();
    const isQueued = await enqueueMutation(removePortfolioItem, { itemId: item.id });
    const action = { label: t('portfolio.item.undo'), onPress: restoreItem };
    if (isQueued) showToast({ message: t('portfolio.item.removed'), action });
  }

  const moveAction: SheetAction = {
    icon: ArrowUpToLine,
    label: t('portfolio.item.moveToStart'),
    onPress: () => saveOrder(applyOrder(itemIds, [item.id])),
  };
  const otherActions: SheetAction[] = [
    {
      icon: Pencil,
      label: t('portfolio.item.openInProject'),
      onPress: () =>
        navigation.navigate('WorkItem', { projectId: item.projectId, itemId: item.id }),
    },
    {
      icon: CircleMinus,
      label: t('portfolio.item.remove'),
      isDestructive: true,
      onPress: removeItem,
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={getWorkLabel({ ...item, caption: null }, index)}
        actions={index === 0 ? otherActions : [moveAction, ...otherActions]}
      />
    </>
  );
}
