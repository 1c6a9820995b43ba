import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { ChoiceOption, ChoiceProps } from './choice';
import { SpringPressable } from './SpringPressable';
import { Text, type TextProps } from './Text';

interface ChipProps {
  option: ChoiceOption<string>;
  isSelected: boolean;
  onPress(): void;
}

function Chip({ option: { label, detail }, isSelected, onPress }: ChipProps): ReactElement {
  const textProps: TextProps = {
    variant: 'control',
    color: isSelected ? 'background' : 'foreground',
    maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
  };

  return (
    <SpringPressable
      role="radio"
      aria-label={joinDetails([label, detail])}
      aria-checked={isSelected}
      onPress={onPress}
      surfaceClassName={mergeClasses(
        'min-h-11 max-w-[280px] flex-row items-center gap-1 rounded-full px-[18px]',
        isSelected ? 'bg-foreground' : 'bg-muted',
      )}
    >
      <Text {...textProps} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {detail ? (
        <Text {...textProps} className="shrink-0">
          · {detail}
        </Text>
      ) : null}
    </SpringPressable>
  );
}

/** Chips that scroll sideways, out to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {options.map((option) => (
          <Chip
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
