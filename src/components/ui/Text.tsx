import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { ColorName } from '@/theme/colors';
import { useFontScaling } from '@/theme/font-scaling';
import { useTheme } from '@/theme/ThemeProvider';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-display',
  title: 'font-extrabold text-title',
  heading: 'font-extrabold text-heading',
  subheading: 'font-bold text-subheading',
  body: 'font-normal text-body',
  label: 'font-semibold text-body',
  control: 'font-semibold text-control',
  caption: 'font-normal text-caption',
  badge: 'font-bold text-badge',
  overline: 'font-bold text-overline uppercase',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Large type and badges grow less than body text, so that a long word still fits a line. */
const VARIANT_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.7,
  badge: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  'aria-live': ariaLive,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { ScaledText } = useFontScaling();
  return (
    <ScaledText
      maxFontSizeMultiplier={VARIANT_FONT_SCALE_LIMITS[variant] ?? 2}
      // A native Text ignores `aria-live`.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
