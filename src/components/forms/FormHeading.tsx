import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface FormHeadingProps {
  title: string;
  description: string;
}

export function FormHeading({ title, description }: FormHeadingProps): ReactElement {
  return (
    <View className="gap-2 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted-foreground">{description}</Text>
    </View>
  );
}
