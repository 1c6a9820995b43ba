import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { color: 'primary-foreground', surfaceClass: 'bg-primary' },
  tinted: { color: 'primary', surfaceClass: 'bg-primary-subtle' },
  outline: { color: 'foreground', surfaceClass: 'border border-border bg-card' },
  muted: { color: 'foreground', surfaceClass: 'bg-muted' },
  danger: { color: 'danger', surfaceClass: 'bg-danger-subtle' },
} as const;

/** A pill at one line of text, whose corners stay clear of a label that wraps. */
const BORDER_RADIUS = 28;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { color, surfaceClass } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <SpringPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={className}
      surfaceClassName={mergeClasses(
        'flex-row items-center justify-center gap-2 py-2',
        isSmall ? 'min-h-11 px-4' : 'min-h-14 px-5',
        surfaceClass,
        isDisabled && 'opacity-50',
      )}
      surfaceStyle={[
        { borderRadius: BORDER_RADIUS },
        variant === 'primary' && !isDisabled && SHADOWS.primary,
      ]}
    >
      {variant === 'primary' && <PrimaryGradient borderRadius={BORDER_RADIUS} />}
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />
      )}
      <Text
        variant={isSmall ? 'control' : 'subheading'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.row}
        className="shrink text-center font-bold"
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
