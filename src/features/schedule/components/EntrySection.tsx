import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import type { ScheduleEntry } from '../schedule-entries';
import { EntryList } from './EntryList';

interface EntrySectionProps {
  title: string;
  titleColor?: ColorName;
  entries: ScheduleEntry[];
}

export function EntrySection({
  title,
  titleColor = 'muted-foreground',
  entries,
}: EntrySectionProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <View className="mt-0.5 gap-3">
      <Text role="heading" variant="overline" color={titleColor}>
        {title}
      </Text>
      <EntryList entries={entries} />
    </View>
  );
}
