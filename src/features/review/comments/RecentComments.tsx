import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { foldText } from '@/domain/text-folding';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { useRecentComments } from './use-recent-comments';

const MAX_SUGGESTION_COUNT = 8;

interface RecentCommentsProps {
  typedText: string;
  onChoose(body: string): void;
}

/** Offers the recent comments that contain `typedText`. */
export function RecentComments({ typedText, onChoose }: RecentCommentsProps): ReactElement | null {
  const { t } = useTranslation();
  const foldedText = foldText(typedText.trim());
  const suggestions = useRecentComments()
    .bodies.filter((body) => body !== typedText && foldText(body).includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 mb-2 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {suggestions.map((body) => (
        <SpringPressable
          key={body}
          aria-label={t('review.comments.reuse', { body })}
          onPress={() => onChoose(body)}
          surfaceClassName="min-h-11 max-w-[240px] flex-row items-center gap-2 rounded-full border border-border px-3.5"
        >
          <Icon icon={RotateCcwClock} size={16} color="muted-foreground" />
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            className="shrink"
          >
            {body}
          </Text>
        </SpringPressable>
      ))}
    </ScrollView>
  );
}
