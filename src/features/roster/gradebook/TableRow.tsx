import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { GradebookRow } from '@/services/generated/api';
import type { Assessment } from '@server/features/grades/assessments.rules';
import { FixedColumn } from './FixedColumn';
import type { KeyResolver } from './gradebook-cells';
import { TableCell } from './TableCell';
import { MAX_TABLE_FONT_SCALE, type TableLayout } from './use-table-layout';

/** A `SyncMark` is wider than the name's cell. */
const SYNC_ICONS = {
  pending: { icon: CloudUpload, color: 'warning' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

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
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(row.id);
  return (
    <View className="flex-row border-b border-border" style={{ height: layout.rowHeight }}>
      <FixedColumn layout={layout}>
        <Pressable
          role="button"
          onPress={() => onOpenStudent(row)}
          className="flex-1 flex-row items-center gap-1 pl-3.5 pr-1 active:opacity-60"
        >
          <Text
            variant="control"
            numberOfLines={2}
            className="shrink"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          >
            {row.studentName}
          </Text>
          {syncStatus !== 'synced' && (
            <View role="img" aria-label={t(`sync.${syncStatus}`)}>
              <Icon size={16} {...SYNC_ICONS[syncStatus]} />
            </View>
          )}
        </Pressable>
      </FixedColumn>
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
