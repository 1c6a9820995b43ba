import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function ConflictHeader({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-1.5">
      {!isShortWindow && <IconTile icon={GitCompareArrows} tone="warning" size="large" />}
      <Text role="heading" variant="heading" className="mt-2">
        {title}
      </Text>
      <Text color="muted-foreground">{description}</Text>
    </View>
  );
}
