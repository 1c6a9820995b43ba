import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function Quotation({
  text,
  numberOfLines,
}: {
  text: string;
  numberOfLines?: number;
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="w-[3px] rounded-full bg-warning opacity-50" />
      <Text numberOfLines={numberOfLines} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
