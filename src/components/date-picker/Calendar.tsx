import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/lib/dates';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { listCalendarWeeks } from './calendar-weeks';
import { CalendarDay } from './CalendarDay';

export interface CalendarProps {
  /** YYYY-MM-DD, or empty when no date is selected. */
  value: string;
  /** The first and last dates that can be selected. */
  range?: { min: string; max: string };
  onChange(date: string): void;
}

export function Calendar({ value, range, onChange }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const isSelectable = (date: string): boolean =>
    !range || (date >= range.min && date <= range.max);
  const [month, setMonth] = useState(() =>
    parseISO(value || (range && !isSelectable(getToday()) ? range.min : getToday())),
  );
  const monthName = format(month, 'MMMM yyyy');

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text
          variant="subheading"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          className="flex-1"
        >
          {monthName}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('staff.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('staff.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View role="radiogroup" aria-label={monthName} className="-mx-[18px]">
        <View aria-hidden className="flex-row pb-1">
          {t('staff.calendar.weekdays', { returnObjects: true }).map((weekday) => (
            <Text
              key={weekday}
              variant="overline"
              color="muted-foreground"
              maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
              className="flex-1 text-center"
            >
              {weekday}
            </Text>
          ))}
        </View>
        {listCalendarWeeks(month).map((dates, weekIndex) => (
          <View key={weekIndex} className="h-11 flex-row">
            {dates.map((date) => (
              <CalendarDay
                key={date}
                date={date}
                isSelected={date === value}
                isDisabled={!isSelectable(date)}
                isInMonth={isSameMonth(parseISO(date), month)}
                onPress={() => onChange(date)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
