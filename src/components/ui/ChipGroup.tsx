import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { ChoiceProps } from './choice';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

/** Chips that scroll sideways, out to the screen's edges, or with `isWrapping` fill several rows. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChoiceProps<Value> & { isWrapping?: boolean }): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row gap-2', isWrapping ? 'flex-wrap' : 'px-5')}
    >
      {options.map((option) => (
        <SpringPressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          surfaceClassName={mergeClasses(
            'min-h-11 max-w-64 justify-center rounded-full px-[18px]',
            option.value === value ? 'bg-foreground' : 'bg-muted',
          )}
        >
          <Text
            variant="control"
            color={option.value === value ? 'background' : 'foreground'}
            numberOfLines={1}
          >
            {option.label}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
  if (isWrapping) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
