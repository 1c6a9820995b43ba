import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-1 mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted-foreground">
          {detail}
        </Text>
      ) : null}
      {action && <TextButton className="-my-2" {...action} />}
    </View>
  );
}
