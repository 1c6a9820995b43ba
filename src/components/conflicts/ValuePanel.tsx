import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function ValuePanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="overline" color="muted-foreground" className="px-1.5">
        {label}
      </Text>
      <View className="gap-2 rounded-[22px] bg-muted px-4 py-3.5">{children}</View>
    </View>
  );
}
