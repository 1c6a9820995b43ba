import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          className="min-w-[30%] grow gap-0.5 rounded-input bg-muted py-3 pl-3 pr-2"
        >
          <Text variant="caption" color="muted-foreground">
            {label}
          </Text>
          <Text variant="subheading" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
