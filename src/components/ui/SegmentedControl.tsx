import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';
import type { ChoiceProps } from './choice';
import { Text } from './Text';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** `tab` when the control switches the content below it, `radio` when it sets a value. */
  role?: 'tab' | 'radio';
}

/** Segments wrap to a second line when large text does not fit one. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-[24px] bg-muted px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-w-11 grow py-1 active:opacity-60"
          >
            <View
              className={mergeClasses(
                'min-h-[38px] items-center justify-center rounded-full px-1',
                isSelected && 'bg-background',
              )}
              style={isSelected && SHADOWS.control}
            >
              <Text
                variant="caption"
                color={isSelected ? 'foreground' : 'muted-foreground'}
                className="font-semibold"
                {...(role === 'tab' && { maxFontSizeMultiplier: MAX_FONT_SCALES.bar })}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
