import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { PortfolioSection } from '@/services/generated/api';

interface MoveItemSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  sections: PortfolioSection[];
  currentSectionId: string | null;
  onMove(sectionId: string | null): void;
}

export function MoveItemSheet({
  isOpen,
  onClose,
  sections,
  currentSectionId,
  onMove,
}: MoveItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const targets = [...sections, { id: null, title: t('portfolio.item.noSection') }];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('portfolio.item.moveToSection')}>
      <ListGroup>
        {targets
          .filter(({ id }) => id !== currentSectionId)
          .map(({ id, title }) => (
            <ListRow
              key={id ?? 'none'}
              title={title}
              leading={
                <IconTile
                  icon={id ? FolderInput : FolderOutput}
                  tone={id ? 'primary' : 'neutral'}
                />
              }
              onPress={() => {
                onClose();
                onMove(id);
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
