import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinDetails } from '@/lib/join-details';
import { useUpload } from '@/queries/files/uploads';
import { getWorkLabel, type DisplayedWork } from './displayed-work';
import { WorkThumbnail } from './WorkThumbnail';

export const DRAG_DELAY_MS = 250;

const MOVE_ACTIONS = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

interface WorkTileProps {
  item: DisplayedWork;
  index: number;
  isLast: boolean;
  badge: ReactNode;
  onPress(id: string): void;
  onMove(id: string, targetIndex: number): void;
}

/** A cell of `SortableWorkGrid`. While its upload has failed, pressing it retries. */
export const WorkTile = memo(function WorkTile({
  item,
  index,
  isLast,
  badge,
  onPress,
  onMove,
}: WorkTileProps): ReactElement {
  const { t } = useTranslation();
  const upload = useUpload(item.fileKey);
  const hasFailed = upload?.status === 'failed';
  const moves = MOVE_ACTIONS.filter(({ offset }) => (offset < 0 ? index > 0 : !isLast));

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([
        getWorkLabel(item, index),
        upload?.label,
        hasFailed && t('common.retry'),
      ])}
      accessibilityActions={moves.map(({ name }) => ({ name, label: t(`projects.work.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) onMove(item.id, index + move.offset);
      }}
      onPress={() => (hasFailed ? upload.retryUpload() : onPress(item.id))}
      // A hold starts a drag, so its release must not count as a press.
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => undefined}
      className="active:opacity-80"
    >
      <WorkThumbnail item={item} />
      {!upload && <View className="absolute left-1.5 right-1.5 top-1.5 items-start">{badge}</View>}
    </Pressable>
  );
});
