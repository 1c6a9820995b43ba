import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { TONES, type Tone } from '@/theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  numberOfLines?: number;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  numberOfLines = 1,
  className,
}: BadgeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1.5 self-start rounded-full px-2.5 py-[5px]',
        backgroundClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="badge" color={color} numberOfLines={numberOfLines} className="shrink">
        {label}
      </Text>
    </View>
  );
}
