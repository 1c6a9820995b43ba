import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { ListCell } from './ListCell';
import { QueryState } from './QueryState';
import { DRAW_DISTANCE, useScrollProps } from './use-scroll-props';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: SavedQuery<Item[]>;
  skeleton: ReactNode;
  errorTitle: string;
  emptyState: ReactNode;
  /** Scrolls with the list and stays in every state: a search field, filters. */
  header?: ReactNode;
}

/** A screen's virtualised list, with the states of `QueryState` and pull to refresh. */
export function QueryList<Item>({
  query,
  skeleton,
  errorTitle,
  emptyState,
  header,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={query.data ?? []}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      // Otherwise a row that a filter or a new record puts first is scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-4">
          {header}
          <QueryState query={query} skeleton={skeleton} errorTitle={errorTitle}>
            {(items) => (items.length === 0 ? emptyState : <View />)}
          </QueryState>
        </View>
      }
      {...scrollProps}
      {...listProps}
    />
  );
}
