import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GradebookRow } from '@/services/generated/api';
import type { Assessment } from '@server/features/grades/assessments.rules';
import type { KeyResolver } from './gradebook-cells';
import { NameCell } from './NameCell';
import { TableCell } from './TableCell';
import type { TableLayout } from './use-table-layout';

export interface TableActions {
  onOpenStudent(row: GradebookRow): void;
  onOpenCell(row: GradebookRow, assessment: Assessment): void;
}

interface TableRowProps extends TableActions {
  row: GradebookRow;
  layout: TableLayout;
  resolveKey: KeyResolver;
}

export const TableRow = memo(function TableRow({
  row,
  layout,
  resolveKey,
  onOpenStudent,
  onOpenCell,
}: TableRowProps): ReactElement {
  return (
    <View className="flex-row border-b border-border" style={{ height: layout.rowHeight }}>
      <NameCell
        row={row}
        width={layout.nameWidth}
        scrollX={layout.scrollX}
        onPress={onOpenStudent}
      />
      <View style={{ width: layout.skippedWidth }} />
      {layout.mountedAssessments.map((assessment) => (
        <TableCell
          key={assessment.key}
          row={row}
          assessment={assessment}
          resolveKey={resolveKey}
          width={layout.columnWidth}
          onPress={onOpenCell}
        />
      ))}
    </View>
  );
});
