import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { TONES, type Tone } from '@/theme/tones';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  const sizeClass =
    size === 'large' ? 'h-[68px] w-[68px] rounded-[24px]' : 'h-11 w-11 rounded-tile';
  return (
    <View className={mergeClasses('items-center justify-center', sizeClass, backgroundClass)}>
      <Icon icon={icon} color={color} size={size === 'large' ? 30 : 20} />
    </View>
  );
}
