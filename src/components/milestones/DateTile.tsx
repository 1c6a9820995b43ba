import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { formatDateAs } from '@/lib/dates';
import { TONES, type Tone } from '@/theme/tones';
import { Text } from '../ui/Text';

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
    </View>
  );
}
