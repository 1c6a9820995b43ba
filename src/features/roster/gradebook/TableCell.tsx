import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GRADE_TONES } from '@/components/grades/GradeTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { GradebookRow } from '@/services/generated/api';
import { TONES } from '@/theme/tones';
import type { Assessment } from '@server/features/grades/assessments.rules';
import { CELL_SYMBOLS } from './cell-symbols';
import { getCell, type KeyResolver } from './gradebook-cells';
import { MAX_TABLE_FONT_SCALE } from './use-table-layout';

interface TableCellProps {
  row: GradebookRow;
  assessment: Assessment;
  resolveKey: KeyResolver;
  width: number;
  onPress(row: GradebookRow, assessment: Assessment): void;
}

export const TableCell = memo(function TableCell({
  row,
  assessment,
  resolveKey,
  width,
  onPress,
}: TableCellProps): ReactElement {
  const cell = getCell(row, assessment.key, resolveKey);
  const grade = cell.status === 'graded' ? cell.record.grade : undefined;
  const { icon, tone } =
    cell.status === 'graded'
      ? { icon: undefined, tone: GRADE_TONES[cell.record.grade] }
      : CELL_SYMBOLS[cell.status];
  const { color, backgroundClass } = TONES[tone];

  return (
    <Pressable
      role="button"
      aria-label={t('roster.gradebook.cellLabel', {
        name: row.studentName,
        title: assessment.title,
        value:
          cell.status === 'graded' ? cell.record.grade : t(`roster.gradebook.cells.${cell.status}`),
      })}
      onPress={() => onPress(row, assessment)}
      className="items-center justify-center active:opacity-60"
      style={{ width }}
    >
      <View
        className={`min-h-10 min-w-11 items-center justify-center rounded-[14px] px-1 ${backgroundClass}`}
      >
        {icon && <Icon icon={icon} size={18} color={color} />}
        {grade && (
          <Text
            variant={grade.length === 1 ? 'subheading' : 'badge'}
            color={color}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          >
            {grade}
          </Text>
        )}
      </View>
    </Pressable>
  );
});
