import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Icon } from './Icon';
import { useGuardedPress } from './PressGuardProvider';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content after the text. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A second control, placed beside the pressable area so that a screen reader reaches both. */
  control?: ReactNode;
  onPress?(): void;
  /** Content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  control,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const onGuardedPress = useGuardedPress(onPress);
  const className = mergeClasses(
    'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4',
    control ? 'pr-2' : 'pr-4',
  );
  // A row without `onPress` has no screen that shows its whole text.
  const textProps = {
    numberOfLines: onPress ? 3 : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALES.row,
  };
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={titleColor} {...textProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted-foreground" {...textProps}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onGuardedPress}
          className={`${className} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {control ? <View className="flex-row items-center pr-2">{control}</View> : null}
    </View>
  );
}
