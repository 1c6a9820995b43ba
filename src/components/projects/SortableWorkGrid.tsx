import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import useLatestCallback from 'use-latest-callback';
import type { DisplayedWork } from './displayed-work';
import { useColumnCount } from './use-column-count';
import { DRAG_DELAY_MS, WorkTile } from './WorkTile';

interface SortableWorkGridProps<Item> {
  items: Item[];
  /** The `useAnimatedRef` of the enclosing scroll view, which scrolls during a drag. */
  scrollRef: AnimatedRef<ScrollView>;
  /** Content for an item's top left corner. */
  renderBadge(index: number): ReactNode;
  /** Tiles that stay after the items. */
  trailingTiles?: ReactNode[];
  onPressItem(item: Item): void;
  onReorder(itemIds: string[]): void;
}

/** A grid of work, reordered by dragging or with a screen reader's move actions. */
export function SortableWorkGrid<Item extends DisplayedWork>({
  items,
  scrollRef,
  renderBadge,
  trailingTiles = [],
  onPressItem,
  onReorder,
}: SortableWorkGridProps<Item>): ReactElement {
  const columnCount = useColumnCount(3);
  const itemIds = items.map((item) => item.id);

  const pressItem = useLatestCallback((id: string) => {
    const item = items[itemIds.indexOf(id)];
    if (item) onPressItem(item);
  });
  const moveItem = useLatestCallback((id: string, targetIndex: number) => {
    if (itemIds[targetIndex] === id) return;
    const otherIds = itemIds.filter((itemId) => itemId !== id);
    onReorder([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  });

  function renderCell({ index }: { index: number }): ReactElement {
    const item = items[index];
    if (!item) {
      return (
        <Sortable.Handle mode="fixed-order">{trailingTiles[index - items.length]}</Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle>
        <WorkTile
          item={item}
          index={index}
          isLast={index === items.length - 1}
          badge={renderBadge(index)}
          onPress={pressItem}
          onMove={moveItem}
        />
      </Sortable.Handle>
    );
  }

  return (
    <Sortable.Grid
      data={[...itemIds, ...trailingTiles.map((_, index) => `trailing-${items.length + index}`)]}
      renderItem={renderCell}
      columns={columnCount}
      rowGap={8}
      columnGap={8}
      customHandle
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_DELAY_MS}
      inactiveItemOpacity={1}
      onDragStart={() => void selectionAsync()}
      onDragEnd={({ key, toIndex }) => moveItem(key, toIndex)}
    />
  );
}
