import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  /** Wraps below the title when large text leaves no space beside it. */
  value?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function SettingsRow({
  icon,
  title,
  value,
  isDestructive,
  onPress,
}: SettingsRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'foreground';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALES.row}
          className="shrink"
        >
          {title}
        </Text>
        {value ? (
          <Text
            variant="caption"
            color="muted-foreground"
            maxFontSizeMultiplier={MAX_FONT_SCALES.row}
          >
            {value}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  );
}
