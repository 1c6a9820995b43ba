import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatDateAs } from '@/lib/dates';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { formatDayName } from '../calendar-days';

interface DayButtonProps {
  date: string;
  dueCount: number;
  isHighlighted: boolean;
  /** True while the screen shows this day's milestones. */
  isExpanded: boolean;
  onPress(): void;
}

export function DayButton({
  date,
  dueCount,
  isHighlighted,
  isExpanded,
  onPress,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isHighlighted ? 'primary-foreground' : 'foreground';
  const dotClass = isHighlighted ? 'bg-primary-foreground' : 'bg-warning';

  return (
    <SpringPressable
      aria-label={t('schedule.dayLabel', { date: formatDayName(date), count: dueCount })}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="w-11 grow px-[3px]"
      surfaceClassName={mergeClasses(
        'items-center rounded-full pb-2.5 pt-3',
        isHighlighted ? 'bg-primary' : 'bg-muted',
      )}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.cell}>
        {formatDateAs(date, 'EEEEE')}
      </Text>
      <Text variant="subheading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.cell}>
        {formatDateAs(date, 'd')}
      </Text>
      <View className={mergeClasses('mt-1 h-1.5 w-1.5 rounded-full', dueCount > 0 && dotClass)} />
    </SpringPressable>
  );
}
