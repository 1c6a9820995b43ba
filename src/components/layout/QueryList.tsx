import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedQuery } from '@/queries/use-saved-query';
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
  return (
    <FlashList
      data={query.data ?? []}
      drawDistance={DRAW_DISTANCE}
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
