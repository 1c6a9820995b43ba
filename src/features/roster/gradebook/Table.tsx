import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { ListCell } from '@/components/layout/ListCell';
import { getPagingProps } from '@/components/layout/paging-props';
import { DRAW_DISTANCE, useScrollProps } from '@/components/layout/use-scroll-props';
import { TableHeader } from './TableHeader';
import { TableRow, type TableActions } from './TableRow';
import type { Gradebook } from './use-gradebook';
import { useTableLayout } from './use-table-layout';

/** The header is outside the vertical list, and shares its horizontal scroll view. */
export function Table({
  gradebook: { rows, assessments, resolveKey },
  ...actions
}: { gradebook: Gradebook } & TableActions): ReactElement {
  const layout = useTableLayout(assessments);
  const { refreshControl } = useScrollProps(rows.refetch);
  const { onEndReached, onEndReachedThreshold } = getPagingProps(rows);
  const rowCount = rows.data?.length ?? 0;

  return (
    <View
      className="shrink overflow-hidden rounded-card border border-border bg-card"
      style={{ height: layout.headerHeight + rowCount * layout.rowHeight + 1 }}
    >
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={layout.onScroll}
      >
        <View style={{ width: layout.tableWidth }}>
          <TableHeader layout={layout} isLoading={rows.isFetching} />
          <FlashList
            data={rows.data}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => (
              <TableRow row={item} layout={layout} resolveKey={resolveKey} {...actions} />
            )}
            drawDistance={DRAW_DISTANCE}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={onEndReached}
            onEndReachedThreshold={onEndReachedThreshold}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}
