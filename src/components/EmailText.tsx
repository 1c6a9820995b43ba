import type { ReactElement } from 'react';
import { Text } from './ui/Text';

/** One line, because an address has no space to wrap at. A long one loses its middle. */
export function EmailText({ email }: { email: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="muted-foreground"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={1.5}
    >
      {email}
    </Text>
  );
}
