import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { Grade } from '@/services/generated/api';
import { TONES, type Tone } from '@/theme/tones';
import { Text } from '../ui/Text';

export const GRADE_TONES: Record<Grade, Tone> = {
  A: 'primary',
  B: 'primary',
  C: 'interior',
  D: 'warning',
  E: 'warning',
  F: 'danger',
  Pass: 'primary',
  Fail: 'danger',
};

export function GradeTile({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation();
  const { color, backgroundClass } = TONES[GRADE_TONES[grade]];
  return (
    <View
      accessible
      role="img"
      aria-label={t('learning.gradeLabel', { grade })}
      className={mergeClasses(
        'min-h-12 min-w-12 items-center justify-center self-start rounded-tile px-1',
        backgroundClass,
      )}
    >
      <Text variant={grade.length === 1 ? 'heading' : 'badge'} color={color}>
        {grade}
      </Text>
    </View>
  );
}
