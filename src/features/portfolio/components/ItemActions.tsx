import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { omit } from 'es-toolkit/object/omit';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BookImage from 'lucide-react-native/icons/book-image';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import FolderInput from 'lucide-react-native/icons/folder-input';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getCoverItemId } from '@/queries/portfolio/portfolio';
import type { Portfolio, WorkItem } from '@/services/generated/api';
import { getItemSettings, groupItemsBySection } from '@server/features/portfolio/portfolio.rules';
import { usePortfolioEdits } from '../hooks/use-portfolio-edits';
import { removePortfolioItem } from '../queries/portfolio-items.mutations';
import { MoveItemSheet } from './MoveItemSheet';

interface ItemActionsProps {
  portfolio: Portfolio;
  item: WorkItem;
}

export function ItemActions({ portfolio, item }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const { addItem, updateItem, updateDesign, reorderItems } = usePortfolioEdits(portfolio);
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: itemId, projectId } = item;
  const pageCount = item.pageCount ?? 1;
  const settings = getItemSettings(portfolio, itemId);
  const isFirstInSection = groupItemsBySection(portfolio).some(
    ({ items }) => items[0]?.id === itemId,
  );

  async function restoreItem(): Promise<void> {
    if (await addItem(itemId, omit(settings, ['id']))) await reorderItems(portfolio.itemIds);
  }

  async function removeItem(): Promise<void> {
    navigation.goBack();
    const isQueued = await enqueueMutation(removePortfolioItem, { itemId });
    const action = { label: t('portfolio.item.undo'), onPress: restoreItem };
    if (isQueued) showToast({ message: t('portfolio.item.removed'), action });
  }

  const actions = compact<SheetAction | false>([
    pageCount > 1 && {
      icon: Files,
      label: t('portfolio.pdfPages.choose'),
      description: t('portfolio.selectedCount', {
        count: settings.pageNumbers.length,
        max: pageCount,
      }),
      onPress: () => navigation.navigate('PortfolioPdfPages', { itemId }),
    },
    getCoverItemId(portfolio) !== itemId && {
      icon: BookImage,
      label: t('portfolio.item.useAsCover'),
      onPress: () => updateDesign({ coverItemId: itemId }),
    },
    {
      icon: settings.hasOwnPage ? LayoutGrid : Maximize,
      label: t(settings.hasOwnPage ? 'portfolio.item.sharePage' : 'portfolio.item.ownPage'),
      onPress: () => updateItem(itemId, { hasOwnPage: !settings.hasOwnPage }),
    },
    portfolio.sections.length > 0 && {
      icon: FolderInput,
      label: t('portfolio.item.moveToSection'),
      onPress: () => setOpenSheet('move'),
    },
    !isFirstInSection && {
      icon: ArrowUpToLine,
      label: t('portfolio.item.moveToStart'),
      onPress: () => reorderItems([itemId]),
    },
    {
      icon: Pencil,
      label: t('portfolio.item.openInProject'),
      onPress: () => navigation.navigate('WorkItem', { projectId, itemId }),
    },
    {
      icon: CircleMinus,
      label: t('portfolio.item.remove'),
      isDestructive: true,
      onPress: removeItem,
    },
  ]);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={getWorkLabel({ ...item, caption: null }, portfolio.items.indexOf(item))}
        actions={actions}
      />
      <MoveItemSheet
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        sections={portfolio.sections}
        currentSectionId={settings.sectionId}
        onMove={(sectionId) => updateItem(itemId, { sectionId })}
      />
    </>
  );
}
