import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';
import type { SheetAction } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';
import type { PdfViewer } from './use-pdf-viewer';

/** The button and the gap below it. */
export const PAGE_SHORTCUT_HEIGHT = 56;

interface PageShortcutProps {
  viewer: PdfViewer;
  /** Offered on the last page. */
  exitAction?: SheetAction;
  bottom: number;
}

/** A button that floats over the pages: the way back from a jump, or else the way out at the end. */
export function PageShortcut({
  viewer,
  exitAction,
  bottom,
}: PageShortcutProps): ReactElement | null {
  const { t } = useTranslation();
  const { document, pageNumber } = viewer;
  const origin = viewer.jumpOrigins.at(-1);
  const isLastPage = document.status === 'open' && pageNumber === document.pageCount;
  const returnAction = origin && {
    icon: Undo2,
    label: t('pdf.returnToPage', { pageNumber: origin.pageNumber }),
    onPress: viewer.returnFromJump,
  };
  const action = returnAction ?? (isLastPage ? exitAction : undefined);
  if (!action) return null;

  return (
    <View className="absolute max-w-[88%] self-center" style={{ bottom }}>
      <SpringPressable
        aria-label={action.label}
        onPress={action.onPress}
        surfaceClassName="min-h-11 flex-row items-center gap-2 rounded-full bg-primary px-4"
        surfaceStyle={SHADOWS.floating}
      >
        <Icon icon={action.icon} color="primary-foreground" size={18} />
        <Text
          variant="control"
          color="primary-foreground"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          className="shrink font-bold"
        >
          {action.label}
        </Text>
      </SpringPressable>
    </View>
  );
}
