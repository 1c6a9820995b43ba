import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

/** Space between the cursor and the keyboard, for the field's padding and error. */
export const FOCUSED_FIELD_MARGIN = 52;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useVoiceOverAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="muted-foreground" className="px-1.5">
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
          className="px-1.5 font-semibold"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted-foreground" className="px-1.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
