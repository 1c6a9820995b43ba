import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { Icon } from '../ui/Icon';
import { Input, type InputProps } from '../ui/Input';
import { PrimaryGradient } from '../ui/PrimaryGradient';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

interface CommentInputProps extends InputProps {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  error?: string;
  sendLabel?: string;
  canSend: boolean;
  onSend(): void;
}

/** A field that grows with its text, beside a send button. */
export function CommentInput({
  label,
  error,
  sendLabel,
  canSend,
  onSend,
  ...inputProps
}: CommentInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-2">
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-3">
        <Input
          multiline
          aria-label={label}
          placeholder={label}
          isInvalid={Boolean(error)}
          frameClassName="flex-1 rounded-card"
          className="max-h-32 min-h-0 self-center px-5"
          {...inputProps}
        />
        <SpringPressable
          aria-label={sendLabel ?? t('comments.send')}
          disabled={!canSend}
          onPress={onSend}
          surfaceClassName={mergeClasses(
            'h-14 w-14 items-center justify-center rounded-full bg-primary',
            !canSend && 'opacity-50',
          )}
        >
          <PrimaryGradient />
          <Icon icon={ArrowUp} size={22} color="primary-foreground" />
        </SpringPressable>
      </View>
    </View>
  );
}
