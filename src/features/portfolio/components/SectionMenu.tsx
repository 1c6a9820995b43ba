import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { PortfolioSection } from '@/services/generated/api';
import {
  deletePortfolioSection,
  reorderPortfolioSections,
} from '../queries/portfolio-sections.mutations';
import { EditSectionForm } from './EditSectionForm';

const MOVES = [
  { name: 'moveUp', icon: ArrowUp, offset: -1 },
  { name: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

interface SectionMenuProps {
  section: PortfolioSection;
  /** Every section of the portfolio. */
  sectionIds: string[];
}

export function SectionMenu({ section, sectionIds }: SectionMenuProps): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, title, description } = section;
  const index = sectionIds.indexOf(id);

  function moveSection(targetIndex: number): void {
    const ids = sectionIds.filter((sectionId) => sectionId !== id);
    ids.splice(targetIndex, 0, id);
    void enqueueMutation(reorderPortfolioSections, { ids });
  }

  function deleteSection(): void {
    closeSheet();
    void enqueueMutation(deletePortfolioSection, {
      id,
      title,
      expectedValues: { title, description },
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('portfolio.section.options', { title })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        actions={[
          { icon: Pencil, label: t('portfolio.section.edit'), onPress: () => setOpenSheet('edit') },
          ...MOVES.filter(({ offset }) => sectionIds[index + offset]).map(
            ({ name, icon, offset }) => ({
              icon,
              label: t(`projects.work.${name}`),
              onPress: () => moveSection(index + offset),
            }),
          ),
          {
            icon: Trash,
            label: t('portfolio.section.delete'),
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <Sheet isOpen={openSheet === 'edit'} onClose={closeSheet} title={t('portfolio.section.edit')}>
        <EditSectionForm section={section} onSaved={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('portfolio.section.deleteTitle')}
        description={t('portfolio.section.deleteDescription', { title })}
        confirmLabel={t('portfolio.section.delete')}
        onConfirm={deleteSection}
      />
    </>
  );
}
