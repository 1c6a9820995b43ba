import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ListCell } from './ListCell';
import { DRAW_DISTANCE, useScrollProps } from './use-scroll-props';

export interface ScreenListProps<Item> extends Omit<Partial<FlashListProps<Item>>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?(): Promise<unknown>;
  contentContainerStyle?: ViewStyle;
}

/** A `ScreenScrollView` whose `children` are followed by virtualised rows. */
export function ScreenList<Item>({
  data,
  renderItem,
  onRefresh,
  contentContainerStyle,
  children,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FlashList
      {...scrollProps}
      data={data}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...scrollProps.contentContainerStyle,
        flexGrow: 1,
        ...contentContainerStyle,
      }}
      ListHeaderComponent={<View className="grow gap-4">{children}</View>}
      ListHeaderComponentStyle={{ flexGrow: data?.length ? 0 : 1 }}
      {...listProps}
    />
  );
}
