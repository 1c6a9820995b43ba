import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayedWork } from './displayed-work';
import { WorkImage } from './WorkImage';

/** A student's work at the start of a staff list's row. It is not kept on the phone. */
export function RowThumbnail({ item }: { item: DisplayedWork }): ReactElement {
  return (
    <View className="h-11 w-11 overflow-hidden rounded-tile">
      <WorkImage item={item} isTemporary hasPlaceholderIcon={false} />
    </View>
  );
}
