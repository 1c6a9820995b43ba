import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/theme/tones';

interface StatusRowProps {
  leading: ReactNode;
  status: string;
  tone: Tone;
  title: string;
  detail: string | undefined;
  onPress(): void;
}

/** A milestone or a submission, under a line that gives its state. */
export function StatusRow({
  leading,
  status,
  tone,
  title,
  detail,
  onPress,
}: StatusRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 pl-3 pr-4 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <Text variant="overline" color={TONES[tone].color}>
          {status}
        </Text>
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="muted-foreground" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  );
}
