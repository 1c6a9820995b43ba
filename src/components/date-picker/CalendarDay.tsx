import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatDateAs, getToday } from '@/lib/dates';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

interface CalendarDayProps {
  date: string;
  isSelected: boolean;
  isDisabled: boolean;
  isInMonth: boolean;
  onPress(): void;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  isInMonth,
  onPress,
}: CalendarDayProps): ReactElement {
  const color = isInMonth ? 'foreground' : 'muted-foreground';
  return (
    <Pressable
      role="radio"
      aria-label={formatDateAs(date, 'EEEE d MMMM yyyy')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className="h-11 flex-1 items-center justify-center active:opacity-60"
    >
      <View
        className={mergeClasses(
          'h-10 w-10 items-center justify-center rounded-full bg-card',
          date === getToday() && 'bg-primary-subtle',
          isSelected && 'bg-primary',
          isDisabled && 'opacity-30',
        )}
      >
        <Text
          variant={isInMonth ? 'label' : 'body'}
          color={isSelected ? 'primary-foreground' : color}
          maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
        >
          {formatDateAs(date, 'd')}
        </Text>
      </View>
    </Pressable>
  );
}
