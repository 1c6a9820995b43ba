import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Text } from '../ui/Text';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Content between the back button and the actions, below any title. */
  children?: ReactNode;
}

/** The header of a screen that is pushed on the stack. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-1.5">
      <BackButton />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="muted-foreground"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
