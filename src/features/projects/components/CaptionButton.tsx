import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { CaptionSheet, type CaptionSheetProps } from './CaptionSheet';

interface CaptionButtonProps extends Omit<CaptionSheetProps, 'isOpen' | 'onClose'> {
  isInitiallyOpen: boolean;
}

/** Shows an item's caption, and opens its sheet. The sheet stays open when `item` changes. */
export function CaptionButton({
  isInitiallyOpen,
  ...sheetProps
}: CaptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { caption } = sheetProps.item;

  return (
    <>
      <SpringPressable
        accessibilityHint={t('projects.work.editCaption')}
        onPress={() => setIsOpen(true)}
        surfaceClassName="min-h-11 flex-row items-center justify-center gap-2 rounded-[22px] bg-muted px-4 py-2"
      >
        <Text
          variant="control"
          color={caption ? 'foreground' : 'muted-foreground'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
          className="shrink"
        >
          {caption ?? t('projects.work.addCaption')}
        </Text>
        <Icon icon={Pencil} size={16} color="muted-foreground" />
      </SpringPressable>
      <CaptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
