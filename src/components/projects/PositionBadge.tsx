import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Text } from '../ui/Text';

interface PositionBadgeProps {
  index: number;
  isHighlighted?: boolean;
}

/** An item's position in the portfolio, on its thumbnail. */
export function PositionBadge({ index, isHighlighted }: PositionBadgeProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'min-h-7 min-w-7 items-center justify-center rounded-full',
        isHighlighted ? 'bg-primary' : 'bg-card',
      )}
    >
      <Text
        variant="badge"
        color={isHighlighted ? 'primary-foreground' : 'foreground'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      >
        {index + 1}
      </Text>
    </View>
  );
}
