import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import type { Grade } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { GRADES } from '@server/features/grades/grades.rules';

const LETTER_GRADES = GRADES.filter((grade) => grade.length === 1);

interface GradeCellProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  /** Null shows an ellipsis. */
  grade: Grade | null;
  isSelected: boolean;
  onPress(): void;
}

function GradeCell({ grade, isSelected, ...pressableProps }: GradeCellProps): ReactElement {
  return (
    <SpringPressable
      {...pressableProps}
      className="flex-1 px-0.5"
      surfaceClassName={mergeClasses(
        'h-[46px] items-center justify-center rounded-tile',
        isSelected ? 'bg-primary' : 'bg-muted',
      )}
    >
      {grade ? (
        <Text
          variant={grade.length === 1 ? 'subheading' : 'badge'}
          color={isSelected ? 'primary-foreground' : 'foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        >
          {grade}
        </Text>
      ) : (
        <Icon icon={Ellipsis} />
      )}
    </SpringPressable>
  );
}

interface GradeSelectorProps {
  value: Grade | null;
  isRemovable: boolean;
  onChange(grade: Grade | null): void;
}

/** The letter grades on one line, with a menu for the others. */
export function GradeSelector({ value, isRemovable, onChange }: GradeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuGrade = value && !LETTER_GRADES.includes(value) ? value : null;
  const actions: SheetAction[] = [
    { label: 'Pass', icon: Check, onPress: () => onChange('Pass') },
    { label: 'Fail', icon: X, onPress: () => onChange('Fail') },
  ];
  if (value && isRemovable) {
    const label = t('review.grade.remove');
    actions.push({ label, icon: Eraser, isDestructive: true, onPress: () => onChange(null) });
  }

  return (
    <View role="radiogroup" aria-label={t('review.grade.label')} className="flex-row">
      {LETTER_GRADES.map((grade) => (
        <GradeCell
          key={grade}
          role="radio"
          aria-checked={grade === value}
          grade={grade}
          isSelected={grade === value}
          onPress={() => onChange(grade)}
        />
      ))}
      <GradeCell
        aria-label={joinDetails([t('review.grade.more'), menuGrade])}
        grade={menuGrade}
        isSelected={menuGrade !== null}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('review.grade.more')}
        actions={actions}
      />
    </View>
  );
}
