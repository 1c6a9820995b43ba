import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  /** Keeps the title at its default size, so that a wide `action` fits on the same line. */
  isCompact?: boolean;
}

/** The large title of a tab's screen, with its main action. */
export function TabHeader({ title, action, isCompact }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-2 px-5 pb-3 pt-2">
      <Text role="heading" variant="title" {...(isCompact && { maxFontSizeMultiplier: 1 })}>
        {title}
      </Text>
      {action}
    </View>
  );
}
