import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { DragHandle } from './DragHandle';

/** The default of 5 points cancels a drag whose finger is already moving in its first frame. */
const DRAG_FAIL_OFFSET = 44;

export type ScrollViewRef = AnimatedRef<ScrollView>;

interface SortableListProps<Item> {
  items: Item[];
  /** Scrolls while an item is dragged near its edge. */
  scrollViewRef: ScrollViewRef;
  rowGap?: number;
  renderItem(item: Item, dragHandle: ReactNode, index: number): ReactElement;
  onReorder(ids: string[]): void;
}

export function SortableList<Item extends { id: string; title: string }>({
  items,
  scrollViewRef,
  rowGap,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactElement {
  function moveItem(sourceIndex: number, targetIndex: number): void {
    if (sourceIndex === targetIndex) return;
    const ids = items.map(({ id }) => id);
    ids.splice(targetIndex, 0, ...ids.splice(sourceIndex, 1));
    onReorder(ids);
  }

  return (
    <Sortable.Grid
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
      renderItem={({ item, index }) =>
        renderItem(
          item,
          <DragHandle
            title={item.title}
            index={index}
            itemCount={items.length}
            onMove={(targetIndex) => moveItem(index, targetIndex)}
          />,
          index,
        )
      }
    />
  );
}
