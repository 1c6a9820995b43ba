import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { limitTextEdit } from '@/lib/limit-text-edit';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { useTheme } from '@/theme/ThemeProvider';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** In code points, like the server's limits. The native prop would count an emoji twice. */
  maxLength?: number;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameClassName?: string;
}

export function Input({
  isInvalid,
  leading,
  trailing,
  frameClassName,
  className,
  maxLength,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClasses(
        'min-h-14 flex-row items-center rounded-input border-[1.5px] border-muted bg-muted',
        isFocused && 'border-primary bg-background',
        isInvalid && 'border-danger bg-background',
        frameClassName,
      )}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALES.input}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={mergeClasses(
          'min-w-0 flex-1 self-stretch px-4 py-3 font-normal text-input text-foreground',
          props.multiline && 'min-h-28',
          className,
        )}
        onChangeText={(text) =>
          onChangeText?.(maxLength ? limitTextEdit(props.value ?? '', text, maxLength) : text)
        }
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? <View className="pr-1.5">{trailing}</View> : null}
    </View>
  );
}
