import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { countDaysUntil, formatDateAs } from '@/lib/dates';
import { TONES, type Tone } from '@/theme/tones';
import { Text } from '../ui/Text';

/** A course can last three years. Beyond this distance, a day and a month are ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'min-h-[52px] min-w-[52px] items-center justify-center rounded-tile px-1.5 py-1',
        backgroundClass,
      )}
    >
      <Text variant="heading" color={color} className="-mb-1">
        {formatDateAs(date, 'd')}
      </Text>
      <Text variant="overline" color={color}>
        {formatDateAs(date, 'MMM')}
      </Text>
      {Math.abs(countDaysUntil(date)) > MAX_DAYS_WITHOUT_YEAR && (
        <Text variant="badge" color={color} className="font-normal">
          {formatDateAs(date, 'yyyy')}
        </Text>
      )}
    </View>
  );
}
