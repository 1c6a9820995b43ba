import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';
import { Button, type ButtonProps } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** The window width that a title and a labelled button need at the default text size. */
const MIN_LABELLED_WIDTH = 310;

interface TabHeaderButtonProps extends Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'onPress'
> {
  icon: LucideIcon;
  variant?: 'primary' | 'tinted';
}

/** The action of a `TabHeader`. It hides its label when large text leaves no space for it. */
export function TabHeaderButton({
  variant = 'primary',
  ...props
}: TabHeaderButtonProps): ReactElement {
  const hasLabel = useWindowDimensions().width / useFontScale() >= MIN_LABELLED_WIDTH;
  return hasLabel ? (
    <Button {...props} variant={variant} size="small" />
  ) : (
    <IconButton {...props} variant={variant} label={props.accessibilityLabel ?? props.label} />
  );
}
