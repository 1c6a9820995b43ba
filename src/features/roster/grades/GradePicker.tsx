import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '@/components/ui/choice';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import type { Grade } from '@/services/generated/api';
import { GRADES } from '@server/features/grades/grades.rules';

const ROWS = [
  { variant: 'heading', grades: GRADES.filter((grade) => grade.length === 1) },
  { variant: 'label', grades: GRADES.filter((grade) => grade.length > 1) },
] as const;

export function GradePicker({
  label,
  value,
  onChange,
}: Omit<ChoiceProps<Grade>, 'options'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-1">
      {ROWS.map(({ variant, grades }) => (
        <View key={variant} className="flex-row">
          {grades.map((grade) => (
            <SpringPressable
              key={grade}
              role="radio"
              aria-checked={grade === value}
              onPress={() => onChange(grade)}
              // Padding instead of a gap keeps each touch target 44 points wide on a small phone.
              className="flex-1 p-1"
              surfaceClassName={mergeClasses(
                'min-h-[50px] items-center justify-center rounded-thumbnail',
                grade === value ? 'bg-primary' : 'bg-muted',
              )}
            >
              <Text variant={variant} color={grade === value ? 'primary-foreground' : 'foreground'}>
                {grade}
              </Text>
            </SpringPressable>
          ))}
        </View>
      ))}
    </View>
  );
}
