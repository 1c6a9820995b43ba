import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { GradebookRow } from '@/services/generated/api';
import { FixedColumn, type FixedColumnProps } from './FixedColumn';
import { MAX_TABLE_FONT_SCALE } from './use-table-layout';

/** A `SyncMark` is wider than the cell. */
const SYNC_ICONS = {
  pending: { icon: CloudUpload, color: 'warning' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

interface NameCellProps extends FixedColumnProps {
  row: GradebookRow;
  onPress(row: GradebookRow): void;
}

export const NameCell = memo(function NameCell({
  row,
  onPress,
  ...columnProps
}: NameCellProps): ReactElement {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(row.id);
  return (
    <FixedColumn {...columnProps}>
      <Pressable
        role="button"
        onPress={() => onPress(row)}
        className="flex-1 flex-row items-center gap-1 pl-3.5 pr-1 active:opacity-60"
      >
        <Text
          variant="control"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          className="shrink"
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
  );
});
