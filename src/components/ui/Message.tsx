import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { Tone } from '@/theme/tones';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  className?: string;
  /** The next action, such as a button. */
  children?: ReactNode;
}

/** A centred icon or illustration, title and description: the body of states and sheets. */
export function Message({
  title,
  description,
  icon,
  tone,
  illustration,
  className,
  children,
}: MessageProps): ReactElement {
  return (
    <View className={mergeClasses('items-center gap-4', className)}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <View className="w-full max-w-[330px] gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {description ? (
          <Text color="muted-foreground" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
