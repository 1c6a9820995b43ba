import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface QuotationProps {
  text: string;
  numberOfLines?: number;
}

export function Quotation({ text, numberOfLines }: QuotationProps): ReactElement {
  return (
    <View className="rounded-thumbnail bg-warning-subtle px-3.5 py-2.5">
      <Text numberOfLines={numberOfLines}>“{text}”</Text>
    </View>
  );
}
