import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** The large title of a tab's screen, with its main action. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-2 px-5 pb-3 pt-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </View>
  );
}
