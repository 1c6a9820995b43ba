import type { ReactElement } from 'react';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Text } from './ui/Text';

/** One line, because an address has no space to wrap at. A long one loses its middle. */
export function EmailText({ email }: { email: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="muted-foreground"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
    >
      {email}
    </Text>
  );
}
