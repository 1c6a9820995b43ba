import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { ColorName } from '@/theme/colors';
import { useGuardedPress } from './PressGuardProvider';
import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  accessibilityLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  accessibilityLabel,
  className,
}: TextButtonProps): ReactElement {
  const onGuardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onGuardedPress}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-full items-center justify-center active:opacity-60',
        className,
      )}
    >
      <Text variant="control" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
