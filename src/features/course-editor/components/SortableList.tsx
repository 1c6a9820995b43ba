import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import useLatestCallback from 'use-latest-callback';
import { DragHandle } from './DragHandle';

/** The default of 5 points cancels a drag whose finger is already moving in its first frame. */
const DRAG_FAIL_OFFSET = 44;
/** About one screen of rows. */
const MOUNT_BATCH_SIZE = 12;

export type ScrollViewRef = AnimatedRef<ScrollView>;

interface SortableItem {
  id: string;
  title: string;
}

interface SortableListProps<Item> {
  items: Item[];
  /** Scrolls while an item is dragged near its edge. */
  scrollViewRef: ScrollViewRef;
  rowGap?: number;
  /** `dragHandle` keeps its identity between renders, so a row can be memoised. */
  renderItem(item: Item, dragHandle: ReactNode, index: number): ReactElement;
  onReorder(ids: string[]): void;
}

interface SortableRowProps<Item> extends Pick<SortableListProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  itemCount: number;
  onMove(sourceIndex: number, targetIndex: number): void;
}

/** The grid is not virtualised, so it mounts one batch a frame and the first screen shows at once. */
function BatchedGrid<Item>({ data, ...props }: SortableGridProps<Item>): ReactElement {
  const [mountedCount, setMountedCount] = useState(MOUNT_BATCH_SIZE);
  useEffect(() => {
    if (mountedCount >= data.length) return undefined;
    const frameId = requestAnimationFrame(() => setMountedCount(mountedCount + MOUNT_BATCH_SIZE));
    return () => cancelAnimationFrame(frameId);
  }, [mountedCount, data.length]);
  return <Sortable.Grid {...props} data={data.slice(0, mountedCount)} />;
}

function SortableRow<Item extends SortableItem>({
  item,
  index,
  itemCount,
  renderItem,
  onMove,
}: SortableRowProps<Item>): ReactElement {
  const dragHandle = useMemo(
    () => (
      <DragHandle
        title={item.title}
        index={index}
        itemCount={itemCount}
        onMove={(targetIndex) => onMove(index, targetIndex)}
      />
    ),
    [item.title, index, itemCount, onMove],
  );
  return renderItem(item, dragHandle, index);
}

export function SortableList<Item extends SortableItem>({
  items,
  scrollViewRef,
  rowGap,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactElement {
  const moveItem = useLatestCallback((sourceIndex: number, targetIndex: number) => {
    if (sourceIndex === targetIndex) return;
    const ids = items.map(({ id }) => id);
    ids.splice(targetIndex, 0, ...ids.splice(sourceIndex, 1));
    onReorder(ids);
  });

  return (
    <BatchedGrid
      customHandle
      data={items}
      rowGap={rowGap}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      dragActivationFailOffset={DRAG_FAIL_OFFSET}
      enableActiveItemSnap={false}
      itemsLayoutTransitionMode="reorder"
      onOrderChange={() => void selectionAsync()}
      onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <SortableRow
          item={item}
          index={index}
          itemCount={items.length}
          renderItem={renderItem}
          onMove={moveItem}
        />
      )}
    />
  );
}
