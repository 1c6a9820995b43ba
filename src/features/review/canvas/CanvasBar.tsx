import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';
import type { ReviewState } from '../use-review-state';

const CAPSULE_CLASS = 'flex-row items-center rounded-full bg-card';

interface CanvasBarProps {
  state: ReviewState;
  itemCount: number;
  /** The tools for the visible item. */
  children: ReactNode;
}

/** The tools and the item pager. They are below the work, so that they never cover a marker. */
export function CanvasBar({ state, itemCount, children }: CanvasBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { itemIndex, showItem, draft } = state;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible && draft.isOpen) return null;

  return (
    <View className="flex-row items-center justify-between gap-2 px-3 py-2">
      <View className={`${CAPSULE_CLASS} shrink`} style={SHADOWS.control}>
        {children}
      </View>
      {itemCount > 1 && (
        <View className={CAPSULE_CLASS} style={SHADOWS.control}>
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t('review.previousItem')}
            isDisabled={draft.isOpen || itemIndex === 0}
            onPress={() => showItem(itemIndex - 1)}
          />
          <Text aria-live="polite" variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALES.tight}>
            {t('review.position', { position: itemIndex + 1, total: itemCount })}
          </Text>
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t('review.nextItem')}
            isDisabled={draft.isOpen || itemIndex === itemCount - 1}
            onPress={() => showItem(itemIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
