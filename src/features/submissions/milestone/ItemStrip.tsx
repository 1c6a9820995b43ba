import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WorkImage } from '@/components/projects/WorkImage';
import { Text } from '@/components/ui/Text';
import type { SubmissionItem } from '@/services/generated/api';

const COLUMN_COUNT = 4;

/** One row of thumbnails. When `items` do not fit, the last tile counts the rest. */
export function ItemStrip({ items }: { items: SubmissionItem[] }): ReactElement {
  const lastIndex = COLUMN_COUNT - 1;
  return (
    <View aria-hidden className="-mx-1 flex-row">
      {items.slice(0, COLUMN_COUNT).map((item, index) => (
        <View key={item.id} className="w-1/4 px-1">
          <View className="aspect-[4/5] overflow-hidden rounded-tile border border-border">
            <WorkImage item={item} />
            {index === lastIndex && items.length > COLUMN_COUNT && (
              <View className="absolute inset-0 items-center justify-center bg-scrim">
                <Text variant="subheading" color="on-media">
                  +{items.length - lastIndex}
                </Text>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
