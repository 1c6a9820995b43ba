import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { mergeClasses } from '@/lib/class-names';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  muted: { color: 'foreground', surfaceClass: 'bg-muted' },
  primary: { color: 'primary-foreground', surfaceClass: 'bg-primary' },
  tinted: { color: 'primary', surfaceClass: 'bg-primary-subtle' },
  glass: { color: 'foreground', surfaceClass: 'bg-glass' },
  plain: { color: 'muted-foreground', surfaceClass: '' },
  onMedia: { color: 'on-media', surfaceClass: '' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isLoading,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { color, surfaceClass } = VARIANTS[variant];
  return (
    <SpringPressable
      isRepeatable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      surfaceClassName={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        surfaceClass,
        isDisabled && 'opacity-40',
      )}
    >
      {variant === 'primary' && <PrimaryGradient />}
      {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
    </SpringPressable>
  );
}
